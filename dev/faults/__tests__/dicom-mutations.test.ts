import fc from "fast-check";
import { caseImageSchema } from "../../../src/features/images/domain/case-image";
import {
  encodeJpeg2000,
  encodeJpegLs,
  encodeLosslessJpeg,
  encodeRle,
  encodeUniformExtendedJpeg,
} from "../../../src/features/images/domain/dicom/__tests__/frame-encoders";
import { convertDicom } from "../../../src/features/images/domain/dicom/convert-dicom";
import { getScaleFields } from "../../../src/features/images/domain/edited-image";
import { buildCase, buildImage } from "../../seed/record-builders";
import { buildDicomFile } from "../../testing/build-dicom-file";
import { createMarkerImage, createRangeReader } from "../../testing/test-images";
import { createByteMutations, scaleRunCount } from "../mutations";

const SIZE = { width: 8, height: 8 };
const PIXELS = Buffer.from(Uint16Array.from({ length: 64 }, (_value, index) => 50 * index).buffer);
const ATTRIBUTES = {
  rows: 8,
  columns: 8,
  studyDate: "20261214",
  imagerPixelSpacing: "0.143\\0.143",
  magnificationFactor: "1.1",
};

const ENCODERS = {
  implicit: () => ({ pixelData: PIXELS }),
  explicit: () => ({ pixelData: PIXELS }),
  deflated: () => ({ pixelData: PIXELS }),
  bigEndian: () => ({ pixelData: PIXELS }),
  rle: () => ({ pixelData: [encodeRle(PIXELS)] }),
  jpegBaseline: async () => ({
    bitsAllocated: 8,
    pixelData: [await createMarkerImage(8, 8).flatten().toColourspace("b-w").jpeg().toBuffer()],
  }),
  jpegExtended: () => ({ bitsStored: 12, pixelData: [encodeUniformExtendedJpeg(1000)] }),
  jpegLossless: () => ({ pixelData: [encodeLosslessJpeg(PIXELS, SIZE)] }),
  jpegLs: async () => ({ pixelData: [await encodeJpegLs(PIXELS, SIZE)] }),
  jpeg2000: async () => ({
    rows: 32,
    columns: 32,
    pixelData: [await encodeJpeg2000(Buffer.alloc(2048, PIXELS), { width: 32, height: 32 })],
  }),
};

const convertBytes = (bytes) => convertDicom(createRangeReader(bytes), () => Promise.resolve());

async function expectRefusalOrStorableImage(bytes: Uint8Array) {
  // The import reports every rejection as a refusal of that one file.
  const result = await convertBytes(bytes).catch(() => null);
  if (result === null) return;
  const { size, scale, studyDate } = result;
  const image = buildImage(buildCase(), {
    widthPx: size.width,
    heightPx: size.height,
    takenAt: studyDate,
    ...getScaleFields(scale),
  });
  expect(caseImageSchema.safeParse(image).error).toBeUndefined();
}

test.each(Object.entries(ENCODERS))(
  "a mutated %s file is refused or gives a storable image",
  async (syntax, encodeFrame) => {
    const bytes = buildDicomFile({ ...ATTRIBUTES, syntax, ...(await encodeFrame()) });
    await expect(convertBytes(bytes)).resolves.toMatchObject({ studyDate: "2026-12-14" });

    await fc.assert(fc.asyncProperty(createByteMutations(bytes), expectRefusalOrStorableImage), {
      seed: 1,
      numRuns: scaleRunCount(25),
    });
  },
);
