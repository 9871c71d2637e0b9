import type createCodec from "@cornerstonejs/codec-openjpeg/decode";
import {
  createJPEGBasicOffsetTable,
  readEncapsulatedImageFrame,
  readEncapsulatedPixelDataFromFragments,
  type DataSet,
} from "dicom-parser";
import { imageDimensionsFromData } from "image-dimensions";
import type { Size } from "../../../../core/geometry/rect";
import { ImportError } from "../import-error";
import { decodeRle } from "./decode-rle";
import { TAGS } from "./dicom-tags";
import { countSamples, type PixelFormat } from "./pixel-format";
import { isCompressed } from "./transfer-syntaxes";

/** Stored bit patterns, row by row, with the channels of a pixel adjacent. */
export type Samples = Uint8Array | Uint16Array;

type CodecFactory = typeof createCodec;

function readFirstFrame(dataSet: DataSet, format: PixelFormat): Uint8Array {
  const element = dataSet.elements[TAGS.pixelData];
  if (element === undefined) throw new ImportError("dicomWithoutImage");
  if (!isCompressed(format.encoding)) {
    const byteCount = countSamples(format) * format.bytesPerSample;
    if (element.length < byteCount) throw new ImportError("truncated");
    return dataSet.byteArray.subarray(element.dataOffset, element.dataOffset + byteCount);
  }
  const fragmentCount = element.fragments?.length;
  if (format.frameCount === 1)
    return readEncapsulatedPixelDataFromFragments(dataSet, element, 0, fragmentCount);
  if (format.frameCount === fragmentCount)
    return readEncapsulatedPixelDataFromFragments(dataSet, element, 0, 1);
  return readEncapsulatedImageFrame(dataSet, element, 0, createJPEGBasicOffsetTable(dataSet, element));
}

/** The scale refers to the header's size, so a frame of another size cannot be used. */
function assertFrameSize(frameSize: Size | undefined, format: PixelFormat): void {
  if (frameSize?.width !== format.width || frameSize.height !== format.height)
    throw new ImportError("undecodable");
}

function interleavePlanes(bytes: Uint8Array, { samplesPerPixel }: PixelFormat): Uint8Array {
  if (samplesPerPixel === 1) return bytes;
  const planeLength = bytes.length / samplesPerPixel;
  return bytes.map(
    (_byte, index) =>
      bytes[(index % samplesPerPixel) * planeLength + Math.floor(index / samplesPerPixel)] ?? 0,
  );
}

function readUncompressed(frame: Uint8Array, format: PixelFormat): Uint8Array {
  const needsByteSwap = format.encoding === "bigEndian" && format.bytesPerSample === 2;
  if (needsByteSwap) return frame.map((_byte, index) => frame[index ^ 1] ?? 0);
  return format.isPlanar ? interleavePlanes(frame, format) : frame;
}

async function runCodec(
  codecModule: { default: CodecFactory },
  className: keyof Awaited<ReturnType<CodecFactory>>,
  frame: Uint8Array,
  format: PixelFormat,
): Promise<Uint8Array> {
  // A codec's heap never shrinks, so each frame gets an instance that is garbage-collected with it.
  const codec = await codecModule.default({ print: () => undefined, printErr: () => undefined });
  const decoder = new codec[className]();
  decoder.getEncodedBuffer(frame.length).set(frame);
  decoder.decode();
  assertFrameSize(decoder.getFrameInfo(), format);
  const { buffer, byteOffset, byteLength } = decoder.getDecodedBuffer();
  const bytes = new Uint8Array(buffer, byteOffset, byteLength);
  return decoder.getInterleaveMode?.() === 0 ? interleavePlanes(bytes, format) : bytes;
}

async function decodeLosslessJpeg(frame: Uint8Array, format: PixelFormat): Promise<Uint8Array> {
  assertFrameSize(imageDimensionsFromData(frame), format);
  const { Decoder } = await import("jpeg-lossless-decoder-js");
  // The decoder reads ahead, and drops the last pixel when the trailer directly follows its code.
  const trailerOffset = frame.lastIndexOf(0xd9) - 1;
  const paddedFrame = new Uint8Array(trailerOffset + 4);
  paddedFrame.set(frame.subarray(0, trailerOffset));
  paddedFrame.set([0x00, 0x00, 0xff, 0xd9], trailerOffset);
  return new Uint8Array(new Decoder().decompress(paddedFrame.buffer, 0, paddedFrame.length));
}

async function decodeBytes(frame: Uint8Array, format: PixelFormat): Promise<Uint8Array> {
  switch (format.encoding) {
    case "littleEndian":
    case "bigEndian":
      return readUncompressed(frame, format);
    case "rle":
      return decodeRle(frame, format);
    case "jpeg":
      return format.bitsStored > 8
        ? runCodec(await import("@cornerstonejs/codec-libjpeg-turbo-12bit"), "JPEGDecoder", frame, format)
        : runCodec(
            await import("@cornerstonejs/codec-libjpeg-turbo-8bit/decode"),
            "JPEGDecoder",
            frame,
            format,
          );
    case "jpegLossless":
      return decodeLosslessJpeg(frame, format);
    case "jpegLs":
      return runCodec(await import("@cornerstonejs/codec-charls/decode"), "JpegLSDecoder", frame, format);
    case "jpeg2000":
      return runCodec(await import("@cornerstonejs/codec-openjpeg/decode"), "J2KDecoder", frame, format);
  }
}

export async function decodeFirstFrame(dataSet: DataSet, format: PixelFormat): Promise<Samples> {
  const bytes = await decodeBytes(readFirstFrame(dataSet, format), format);
  const sampleCount = countSamples(format);
  // A codec returns one byte per sample for 8-bit content, whatever the header allocates.
  if (bytes.length === sampleCount) return bytes;
  if (bytes.length !== sampleCount * format.bytesPerSample) throw new ImportError("undecodable");
  const alignedBytes = bytes.byteOffset % 2 === 0 ? bytes : new Uint8Array(bytes);
  return new Uint16Array(alignedBytes.buffer, alignedBytes.byteOffset, sampleCount);
}
