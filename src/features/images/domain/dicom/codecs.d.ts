/** The Emscripten builds of these codecs ship no types. Each module exports one of the decoder classes. */
declare module "@cornerstonejs/codec-*" {
  export interface CodecDecoder {
    getEncodedBuffer(byteCount: number): Uint8Array;
    decode(): void;
    getDecodedBuffer(): Uint8ClampedArray | Uint16Array;
    getFrameInfo(): { width: number; height: number };
    /** JPEG-LS only. Mode 0 stores one color plane after the other. */
    getInterleaveMode?(): number;
  }

  export default function createCodec(options: {
    print(): void;
    printErr(): void;
  }): Promise<Record<"JPEGDecoder" | "JpegLSDecoder" | "J2KDecoder", new () => CodecDecoder>>;
}

/** The package names a declaration file that it does not contain. */
declare module "jpeg-lossless-decoder-js" {
  export class Decoder {
    decompress(buffer: ArrayBuffer, offset: number, byteCount: number): ArrayBuffer;
  }
}
