import { buildDicomFile } from "../../../../../../dev/testing/build-dicom-file";
import { createRangeReader } from "../../../../../../dev/testing/test-images";
import { convertDicom } from "../convert-dicom";

/** Maps the values 1000 to 1255 onto the gray levels 0 to 255. */
export const OFFSET_WINDOW = { windowCenter: 1128, windowWidth: 256 };

export const encodeSamples = (samples) => Buffer.from(Uint16Array.from(samples).buffer);
export const convertBytes = (bytes, announceSlowDecoding = jest.fn()) =>
  convertDicom(createRangeReader(bytes), announceSlowDecoding);
export const convertFile = (options) => convertBytes(buildDicomFile(options));

/** Returns the pixel bytes of the BMP, top row first. */
export async function renderFile(options) {
  const bmp = Buffer.from((await convertFile(options)).bmp);
  const height = bmp.readInt32LE(22);
  const rowByteCount = (bmp.readInt32LE(18) * bmp.readUInt16LE(28)) / 8;
  const rowStride = (bmp.length - bmp.readUInt32LE(10)) / height;
  return Array.from({ length: height }, (_value, y) => [
    ...bmp.subarray(bmp.length - (y + 1) * rowStride).subarray(0, rowByteCount),
  ]).flat();
}

export const renderRow = (samples, options) =>
  renderFile({ rows: 1, columns: samples.length, pixelData: encodeSamples(samples), ...options });
