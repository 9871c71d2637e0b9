import createCharLs from "@cornerstonejs/codec-charls";
import createOpenJpeg from "@cornerstonejs/codec-openjpeg";

async function runEncoder(createCodec, className, bytes, frameInfo) {
  const codec = await createCodec({ print: () => undefined });
  const encoder = new codec[className]();
  encoder
    .getDecodedBuffer({ bitsPerSample: 16, componentCount: 1, isSigned: false, ...frameInfo })
    .set(bytes);
  encoder.encode();
  return Buffer.from(encoder.getEncodedBuffer());
}

export const encodeJpegLs = (bytes, size) => runEncoder(createCharLs, "JpegLSEncoder", bytes, size);
export const encodeJpeg2000 = (bytes, size) => runEncoder(createOpenJpeg, "J2KEncoder", bytes, size);

/** Encodes pairs of 16-bit samples, as a repeat where their bytes are equal and as a literal otherwise. */
export function encodeRle(bytes) {
  const segments = [1, 0].map((byteIndex) => {
    const runs = [];
    for (let index = byteIndex; index < bytes.length; index += 4) {
      runs.push(
        ...(bytes[index] === bytes[index + 2] ? [-1, bytes[index]] : [1, bytes[index], bytes[index + 2]]),
      );
    }
    return Buffer.from(runs);
  });
  const header = Buffer.alloc(64);
  [2, 64, 64 + segments[0].length].forEach((value, index) => header.writeUInt32LE(value, 4 * index));
  return Buffer.concat([header, ...segments]);
}

/** Every difference category has a Huffman code of five bits. */
const DIFFERENCE_TABLE = [0, 0, 0, 0, 17, ...Array(11).fill(0), ...Array(17).keys()];

function encodeDifference(difference) {
  const category = 32 - Math.clz32(Math.abs(difference));
  const magnitude = difference < 0 ? difference + 2 ** category - 1 : difference;
  return (
    category.toString(2).padStart(5, "0") +
    (category === 0 ? "" : magnitude.toString(2).padStart(category, "0"))
  );
}

function encodeJpeg(segments, scanBits) {
  const scanBytes = scanBits.match(/.{1,8}/g).map((bits) => parseInt(bits.padEnd(8, "1"), 2));
  return Buffer.from([
    ...[0xff, 0xd8],
    ...segments.flatMap(([marker, payload]) => [0xff, marker, 0, payload.length + 2, ...payload]),
    ...scanBytes.flatMap((byte) => (byte === 0xff ? [byte, 0] : [byte])),
    ...[0xff, 0xd9],
  ]);
}

/** Encodes 16-bit samples with predictor 1. Edges are at most 255 pixels. */
export function encodeLosslessJpeg(bytes, { width, height }) {
  const samples = Array.from({ length: width * height }, (_value, index) => bytes.readUInt16LE(2 * index));
  const getPrediction = (index) => samples[index % width === 0 ? index - width : index - 1] ?? 2 ** 15;
  return encodeJpeg(
    [
      [0xc3, [16, 0, height, 0, width, 1, 1, 0x11, 0]],
      [0xc4, [0x00, ...DIFFERENCE_TABLE]],
      [0xda, [1, 1, 0, 1, 0, 0]],
    ],
    samples.map((sample, index) => encodeDifference(sample - getPrediction(index))).join(""),
  );
}

/** Encodes 8 × 8 pixels of one 12-bit value, as a single block with only its DC coefficient. */
export function encodeUniformExtendedJpeg(sample) {
  const endOfBlockCode = "0";
  return encodeJpeg(
    [
      [0xdb, [0, ...Array(64).fill(8)]],
      [0xc1, [12, 0, 8, 0, 8, 1, 1, 0x11, 0]],
      [0xc4, [0x00, 0, 0, 0, 0, 16, ...Array(11).fill(0), ...Array(16).keys()]],
      [0xc4, [0x10, 1, ...Array(15).fill(0), 0]],
      [0xda, [1, 1, 0, 0, 63, 0]],
    ],
    encodeDifference(sample - 2048) + endOfBlockCode,
  );
}
