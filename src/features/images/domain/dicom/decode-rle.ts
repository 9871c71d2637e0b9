import { createDataView } from "../inspect-file";
import { countSamples, type PixelFormat } from "./pixel-format";

/** Expands a PackBits segment into every `stride`-th byte of `output`, from `startIndex`. */
function unpackSegment(segment: Uint8Array, output: Uint8Array, startIndex: number, stride: number): void {
  // DataView throws when the segment ends early.
  const input = createDataView(segment);
  let inputIndex = 0;
  let outputIndex = startIndex;
  while (outputIndex < output.length) {
    const control = input.getInt8(inputIndex++);
    if (control === -128) continue;
    const isRepeat = control < 0;
    const runLength = Math.abs(control) + 1;
    for (let runIndex = 0; runIndex < runLength; runIndex++, outputIndex += stride) {
      output[outputIndex] = input.getUint8(isRepeat ? inputIndex : inputIndex + runIndex);
    }
    inputIndex += isRepeat ? 1 : runLength;
  }
}

/** Returns interleaved little-endian samples. A frame has one segment per byte, most significant first. */
export function decodeRle(frame: Uint8Array, format: PixelFormat): Uint8Array {
  const { samplesPerPixel, bytesPerSample } = format;
  const segmentCount = samplesPerPixel * bytesPerSample;
  const header = createDataView(frame);
  const getSegmentOffset = (index: number): number =>
    index < segmentCount ? header.getUint32(4 + 4 * index, true) : frame.length;

  const output = new Uint8Array(countSamples(format) * bytesPerSample);
  for (let index = 0; index < segmentCount; index++) {
    const segment = frame.subarray(getSegmentOffset(index), getSegmentOffset(index + 1));
    unpackSegment(segment, output, bytesPerSample === 2 ? 1 - index : index, segmentCount);
  }
  return output;
}
