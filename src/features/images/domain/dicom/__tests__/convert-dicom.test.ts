import sharp from "sharp";
import { buildDicomFile, TRANSFER_SYNTAXES } from "../../../../../../dev/testing/build-dicom-file";
import { createRangeReader } from "../../../../../../dev/testing/test-images";
import { convertDicom } from "../convert-dicom";
import {
  encodeJpeg2000,
  encodeJpegLs,
  encodeLosslessJpeg,
  encodeRle,
  encodeUniformExtendedJpeg,
} from "./frame-encoders";
import {
  convertBytes,
  convertFile,
  encodeSamples,
  OFFSET_WINDOW,
  renderFile,
  renderRow,
} from "./render-dicom";

describe("encodings", () => {
  const size = { width: 34, height: 32 };
  const levels = Array.from({ length: size.width * size.height }, (_value, index) => (index >> 2) % 256);
  const bytes = encodeSamples(levels.map((level) => 1000 + level));

  test.each([
    ["implicit", () => bytes],
    ["explicit", () => bytes],
    ["deflated", () => bytes],
    ["bigEndian", () => Buffer.from(bytes).swap16()],
    ["rle", () => [encodeRle(bytes)]],
    ["jpegLossless", () => [encodeLosslessJpeg(bytes, size)]],
    ["jpegLs", async () => [await encodeJpegLs(bytes, size)]],
    ["jpeg2000", async () => [await encodeJpeg2000(bytes, size)]],
  ])("%s reproduces every pixel", async (syntax, createPixelData) => {
    const options = {
      syntax,
      columns: size.width,
      rows: size.height,
      pixelData: await createPixelData(),
      ...OFFSET_WINDOW,
    };
    expect(await renderFile(options)).toEqual(levels);
  });

  test("baseline JPEG is joined from its fragments", async () => {
    const jpeg = await sharp({ create: { width: 2, height: 2, channels: 3, background: "#646464" } })
      .toColourspace("b-w")
      .jpeg({ quality: 100 })
      .toBuffer();
    const pixelData = [jpeg.subarray(0, 100), jpeg.subarray(100)];
    expect(
      await renderFile({
        syntax: "jpegBaseline",
        bitsAllocated: 8,
        pixelData,
        windowCenter: 128,
        windowWidth: 256,
      }),
    ).toEqual([100, 100, 100, 100]);
  });

  test("extended JPEG keeps 12 bits", async () => {
    const options = {
      syntax: "jpegExtended",
      columns: 8,
      rows: 8,
      bitsStored: 12,
      pixelData: [encodeUniformExtendedJpeg(1077)],
    };
    expect(await renderFile({ ...options, ...OFFSET_WINDOW })).toEqual(Array(64).fill(77));
  });

  test("lossless JPEG keeps a last pixel whose code ends on a byte boundary", async () => {
    const samples = Array(5).fill(1200);
    const pixelData = [encodeLosslessJpeg(encodeSamples(samples), { width: 5, height: 1 })];
    expect(await renderRow(samples, { syntax: "jpegLossless", pixelData, ...OFFSET_WINDOW })).toEqual(
      Array(5).fill(200),
    );
  });

  test("a data set without preamble and meta header is read", async () => {
    const file = buildDicomFile({ syntax: "implicit", rows: 3 });
    const dataSet = file.subarray(file.indexOf(Buffer.from([0x08, 0x00, 0x60, 0x00])));
    expect((await convertBytes(dataSet)).size).toEqual({ width: 2, height: 3 });
  });

  test("the first of several frames is shown", async () => {
    const pixelData = [
      [1010, 1020],
      [1030, 1040],
    ].map((frame) => encodeRle(encodeSamples(frame)));
    expect(
      await renderFile({ syntax: "rle", rows: 1, numberOfFrames: 2, pixelData, ...OFFSET_WINDOW }),
    ).toEqual([10, 20]);
  });
});

test.each([
  ["interleaved RGB", "RGB", 0, [254, 0, 0, 0, 0, 254]],
  ["YBR_FULL", "YBR_FULL", 0, [76, 85, 255, 29, 255, 107]],
  ["planar YBR_FULL", "YBR_FULL", 1, [76, 29, 85, 255, 255, 107]],
])(
  "%s gives a red and a blue pixel",
  async (_name, photometricInterpretation, planarConfiguration, samples) => {
    const options = {
      rows: 1,
      samplesPerPixel: 3,
      bitsAllocated: 8,
      photometricInterpretation,
      planarConfiguration,
    };
    expect(await renderFile({ ...options, pixelData: Buffer.from(samples) })).toEqual([0, 0, 254, 254, 0, 0]);
  },
);

test.each([
  ["20261214", "2026-12-14"],
  ["1998.03.07", "1998-03-07"],
  ["20260231", null],
  [undefined, null],
])("the study date %s becomes %s", async (studyDate, expected) => {
  expect((await convertFile({ studyDate })).studyDate).toBe(expected);
});

describe("refusals", () => {
  test.each(["implicit", "explicit", "deflated", "rle"])(
    "a truncated %s file is reported as such",
    async (syntax) => {
      const bytes = encodeSamples(Array(400).keys());
      const file = buildDicomFile({
        syntax,
        rows: 20,
        columns: 20,
        pixelData: syntax === "rle" ? [encodeRle(bytes)] : bytes,
      });
      await expect(convertBytes(file.subarray(0, -100))).rejects.toMatchObject({ reason: "truncated" });
    },
  );

  test("a file without an image is reported as such", async () => {
    await expect(
      convertFile({ modality: "SR", rows: undefined, columns: undefined, pixelData: undefined }),
    ).rejects.toMatchObject({ reason: "dicomWithoutImage" });
  });

  test.each([
    [TRANSFER_SYNTAXES.mpeg2, { syntax: "mpeg2", pixelData: [Buffer.alloc(8)] }],
    ["PALETTE COLOR", { photometricInterpretation: "PALETTE COLOR" }],
    ["1 × 32 bit", { bitsAllocated: 32 }],
  ])("the unsupported encoding %s is named", async (detail, options) => {
    await expect(convertFile(options)).rejects.toMatchObject({ reason: "dicomEncodingUnsupported", detail });
  });

  test("more than 60 megapixels are refused after reading only the header", async () => {
    const reader = createRangeReader(
      buildDicomFile({ rows: 10_000, columns: 6001, pixelData: Buffer.alloc(1e6) }),
    );
    jest.spyOn(reader, "readRange");
    await expect(convertDicom(reader, jest.fn())).rejects.toMatchObject({ reason: "dicomTooLarge" });
    expect(reader.readRange.mock.calls).toEqual([[0, 256 * 1024]]);
  });

  test("a frame whose size differs from the header's is refused", async () => {
    const pixelData = [encodeLosslessJpeg(encodeSamples([1, 2, 3, 4]), { width: 4, height: 1 })];
    await expect(convertFile({ syntax: "jpegLossless", pixelData })).rejects.toMatchObject({
      reason: "undecodable",
    });
  });
});

describe("the slow-decoding notice", () => {
  test("precedes the decoding of a large compressed image", async () => {
    const file = buildDicomFile({
      syntax: "jpeg2000",
      rows: 2000,
      columns: 2000,
      pixelData: [Buffer.alloc(8)],
    });
    await expect(convertBytes(file, () => Promise.reject(new Error("announced")))).rejects.toThrow(
      "announced",
    );
  });

  test("is omitted for an uncompressed image", async () => {
    const announceSlowDecoding = jest.fn();
    await convertBytes(buildDicomFile({ rows: 1100, columns: 1000 }), announceSlowDecoding);
    expect(announceSlowDecoding).not.toHaveBeenCalled();
  });
});
