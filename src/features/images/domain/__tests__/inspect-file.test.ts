import { buildDicomFile } from "../../../../../dev/testing/build-dicom-file";
import { createMarkerImage, createRangeReader } from "../../../../../dev/testing/test-images";
import { inspectFile } from "../inspect-file";

const inspectBytes = (bytes) => inspectFile(createRangeReader(bytes));

/** sharp cannot encode HEVC. An AVIF file has the same container, so only its brands are replaced. */
async function encodeImage(format) {
  if (format !== "heic") return createMarkerImage().toFormat(format).toBuffer();
  const avif = await createMarkerImage().avif().toBuffer();
  return Buffer.from(avif.toString("latin1").replaceAll("avif", "heic"), "latin1");
}

/** Returns a JPEG with one APP1 segment for each of `payloads`. */
async function createJpegWithMetadata(payloads) {
  const jpeg = await encodeImage("jpeg");
  const segments = payloads.flatMap((payload) => [
    Buffer.from([0xff, 0xe1, (payload.length + 2) >> 8, payload.length + 2]),
    payload,
  ]);
  return Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]);
}

describe.each(["jpeg", "png", "webp", "heic"])("%s", (format) => {
  test("is recognized by its content", async () => {
    expect(await inspectBytes(await encodeImage(format))).toBe(format);
  });

  test("is refused when its end is missing", async () => {
    const bytes = await encodeImage(format);
    await expect(inspectBytes(bytes.subarray(0, -10))).rejects.toMatchObject({ reason: "truncated" });
  });
});

test("recognizes DICOM by its content", async () => {
  expect(await inspectBytes(buildDicomFile())).toBe("dicom");
});

test("accepts a JPEG with a video appended", async () => {
  expect(await inspectBytes(Buffer.concat([await encodeImage("jpeg"), Buffer.from("ftypmp42")]))).toBe(
    "jpeg",
  );
});

test("finds the size of a JPEG behind 300 kB of metadata", async () => {
  expect(await inspectBytes(await createJpegWithMetadata(Array(5).fill(Buffer.alloc(60_000))))).toBe("jpeg");
});

test("does not take the trailer of an embedded thumbnail for that of a truncated JPEG", async () => {
  const jpeg = await createJpegWithMetadata([await encodeImage("jpeg")]);
  await expect(inspectBytes(jpeg.subarray(0, -10))).rejects.toMatchObject({ reason: "truncated" });
});

test.each([
  ["empty", ""],
  ["pdf", "%PDF-1.7"],
  ["zip", "PK\x03\x04"],
  ["unknownFormat", "GIF89a"],
])("refuses with the reason %s", async (reason, content) => {
  await expect(inspectBytes(Buffer.from(content))).rejects.toMatchObject({ reason });
});

test("refuses more than 150 MB without reading", async () => {
  const reader = { byteCount: 150_000_001, readRange: jest.fn() };
  await expect(inspectFile(reader)).rejects.toMatchObject({ reason: "fileTooLarge" });
  expect(reader.readRange).not.toHaveBeenCalled();
});

test("refuses more than 250 megapixels from the header", async () => {
  const png = await encodeImage("png");
  png.writeUInt32BE(25_001, 16);
  png.writeUInt32BE(10_000, 20);
  await expect(inspectBytes(png)).rejects.toMatchObject({ reason: "photographTooLarge" });
});
