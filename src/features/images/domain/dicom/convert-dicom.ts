import type { DataSet } from "dicom-parser";
import { calendarDateSchema } from "../../../../core/field-schemas";
import type { Size } from "../../../../core/geometry/rect";
import type { DicomScale } from "../image-calibration";
import { ImportError } from "../import-error";
import { HEADER_BYTE_COUNT, type RangeReader } from "../inspect-file";
import { decodeFirstFrame } from "./decode-frame";
import { computeStoredGeometry } from "./dicom-scale";
import { TAGS } from "./dicom-tags";
import { encodeColorBmp, encodeGrayBmp } from "./encode-bmp";
import { buildGrayTable } from "./gray-table";
import { parseDataSet, readTransferSyntaxUid } from "./parse-data-set";
import { countSamples, readPixelFormat } from "./pixel-format";
import { isCompressed } from "./transfer-syntaxes";

/** Hermes needs several seconds for a JPEG 2000 image of this size. */
const SLOW_SAMPLE_COUNT = 250_000;

interface ConvertedDicom {
  /** The first frame. Encoding a JPEG or a PNG in JavaScript takes seconds on a phone. */
  bmp: Uint8Array;
  /** The size to which `bmp` must be stretched. `scale` holds at this size. */
  size: Size;
  scale: DicomScale | null;
  studyDate: string | null;
  frameCount: number;
}

function readStudyDate(dataSet: DataSet): string | null {
  const calendarDate = dataSet.string(TAGS.studyDate)?.replace(/^(\d{4})\.?(\d\d)\.?(\d\d)$/, "$1-$2-$3");
  return calendarDateSchema.safeParse(calendarDate).data ?? null;
}

/** Refuses an unusable image before the whole file is read, if its header is of ordinary length. */
async function validateHeader(file: RangeReader): Promise<void> {
  const bytes = await file.readRange(0, HEADER_BYTE_COUNT);
  const dataSet = parseDataSet(bytes, TAGS.pixelData);
  if (dataSet?.elements[TAGS.pixelData]) readPixelFormat(dataSet, readTransferSyntaxUid(bytes, dataSet));
}

/** Awaits `announceSlowDecoding` before a decoding that can block the thread for many seconds. */
export async function convertDicom(
  file: RangeReader,
  announceSlowDecoding: () => Promise<void>,
): Promise<ConvertedDicom> {
  await validateHeader(file);
  const bytes = await file.readRange(0, file.byteCount);
  const dataSet = parseDataSet(bytes);
  if (dataSet === null) throw new ImportError("truncated");
  const format = readPixelFormat(dataSet, readTransferSyntaxUid(bytes, dataSet));

  if (isCompressed(format.encoding) && countSamples(format) > SLOW_SAMPLE_COUNT) await announceSlowDecoding();
  const samples = await decodeFirstFrame(dataSet, format);
  return {
    bmp:
      format.samplesPerPixel === 1
        ? encodeGrayBmp(format, samples, buildGrayTable(dataSet, format, samples))
        : encodeColorBmp(format, samples),
    ...computeStoredGeometry(dataSet, format),
    studyDate: readStudyDate(dataSet),
    frameCount: format.frameCount,
  };
}
