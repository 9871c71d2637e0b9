import type { DataSet } from "dicom-parser";
import { ImportError, MAX_DICOM_MEGAPIXELS } from "../import-error";
import { TAGS } from "./dicom-tags";
import { ENCODINGS, type Encoding } from "./transfer-syntaxes";

export interface PixelFormat {
  encoding: Encoding;
  width: number;
  height: number;
  /** The meaning of the samples after decoding. */
  colorSpace: "gray" | "invertedGray" | "rgb" | "yCbCr";
  samplesPerPixel: 1 | 3;
  bytesPerSample: number;
  bitsStored: number;
  isSigned: boolean;
  /** Uncompressed color is stored one plane after the other. */
  isPlanar: boolean;
  frameCount: number;
}

function getColorSpace(photometricInterpretation: string, encoding: Encoding): PixelFormat["colorSpace"] {
  if (photometricInterpretation === "MONOCHROME2") return "gray";
  if (photometricInterpretation === "MONOCHROME1") return "invertedGray";
  if (photometricInterpretation === "RGB") return "rgb";
  const isConvertedByCodec = encoding === "jpeg" || encoding === "jpeg2000";
  if (photometricInterpretation.startsWith("YBR") && isConvertedByCodec) return "rgb";
  if (photometricInterpretation === "YBR_FULL") return "yCbCr";
  throw new ImportError("dicomEncodingUnsupported", photometricInterpretation);
}

/** Throws `ImportError` for an image that is absent, too large or not supported. */
export function readPixelFormat(dataSet: DataSet, transferSyntaxUid: string): PixelFormat {
  const width = dataSet.uint16(TAGS.columns) ?? 0;
  const height = dataSet.uint16(TAGS.rows) ?? 0;
  if (width * height === 0) throw new ImportError("dicomWithoutImage");
  if (width * height > MAX_DICOM_MEGAPIXELS * 1e6) throw new ImportError("dicomTooLarge");

  const encoding = ENCODINGS.get(transferSyntaxUid);
  if (encoding === undefined) throw new ImportError("dicomEncodingUnsupported", transferSyntaxUid);

  const colorSpace = getColorSpace(dataSet.string(TAGS.photometricInterpretation) ?? "MONOCHROME2", encoding);
  const isColor = colorSpace === "rgb" || colorSpace === "yCbCr";
  const samplesPerPixel = isColor ? 3 : 1;
  const bitsAllocated = dataSet.uint16(TAGS.bitsAllocated) ?? 0;
  const storedSamplesPerPixel = dataSet.uint16(TAGS.samplesPerPixel) ?? 1;
  const isDepthSupported = bitsAllocated === 8 || (bitsAllocated === 16 && !isColor);
  if (!isDepthSupported || storedSamplesPerPixel !== samplesPerPixel) {
    throw new ImportError("dicomEncodingUnsupported", `${storedSamplesPerPixel} × ${bitsAllocated} bit`);
  }

  return {
    encoding,
    width,
    height,
    colorSpace,
    samplesPerPixel,
    bytesPerSample: bitsAllocated / 8,
    bitsStored: Math.min(dataSet.uint16(TAGS.bitsStored) || bitsAllocated, bitsAllocated),
    isSigned: dataSet.uint16(TAGS.pixelRepresentation) === 1,
    isPlanar: dataSet.uint16(TAGS.planarConfiguration) === 1,
    frameCount: dataSet.intString(TAGS.numberOfFrames) || 1,
  };
}

export function countSamples({ width, height, samplesPerPixel }: PixelFormat): number {
  return width * height * samplesPerPixel;
}
