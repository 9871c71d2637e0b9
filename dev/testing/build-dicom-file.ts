import { deflateRawSync } from "node:zlib";

export const TRANSFER_SYNTAXES = {
  implicit: "1.2.840.10008.1.2",
  explicit: "1.2.840.10008.1.2.1",
  deflated: "1.2.840.10008.1.2.1.99",
  bigEndian: "1.2.840.10008.1.2.2",
  rle: "1.2.840.10008.1.2.5",
  jpegBaseline: "1.2.840.10008.1.2.4.50",
  jpegExtended: "1.2.840.10008.1.2.4.51",
  jpegLossless: "1.2.840.10008.1.2.4.70",
  jpegLs: "1.2.840.10008.1.2.4.80",
  jpeg2000: "1.2.840.10008.1.2.4.90",
  mpeg2: "1.2.840.10008.1.2.4.100",
};

/** Tags and value representations, in the order of a file. */
const DICTIONARY = {
  studyDate: [0x00080020, "DA"],
  modality: [0x00080060, "CS"],
  patientName: [0x00100010, "PN"],
  magnificationFactor: [0x00181114, "DS"],
  imagerPixelSpacing: [0x00181164, "DS"],
  samplesPerPixel: [0x00280002, "US"],
  photometricInterpretation: [0x00280004, "CS"],
  planarConfiguration: [0x00280006, "US"],
  numberOfFrames: [0x00280008, "IS"],
  rows: [0x00280010, "US"],
  columns: [0x00280011, "US"],
  pixelSpacing: [0x00280030, "DS"],
  pixelAspectRatio: [0x00280034, "IS"],
  bitsAllocated: [0x00280100, "US"],
  bitsStored: [0x00280101, "US"],
  pixelRepresentation: [0x00280103, "US"],
  calibrationType: [0x00280a02, "CS"],
  windowCenter: [0x00281050, "DS"],
  windowWidth: [0x00281051, "DS"],
  rescaleIntercept: [0x00281052, "DS"],
  rescaleSlope: [0x00281053, "DS"],
  voiLutFunction: [0x00281056, "CS"],
  modalityLut: [0x00283000, "SQ"],
  voiLut: [0x00283010, "SQ"],
  presentationLutShape: [0x20500020, "CS"],
} as const;

const TRANSFER_SYNTAX_TAG = 0x00020010;
const LUT_DESCRIPTOR_TAG = 0x00283002;
const LUT_DATA_TAG = 0x00283006;
const PIXEL_DATA_TAG = 0x7fe00010;
const ITEM_TAG = 0xfffee000;
const SEQUENCE_END_TAG = 0xfffee0dd;
const UNDEFINED_LENGTH = 0xffffffff;

type SyntaxName = keyof typeof TRANSFER_SYNTAXES;
type AttributeName = keyof typeof DICTIONARY;

interface LookupTableOptions {
  entryCount: number;
  firstValue: number;
  data: Uint8Array;
}

type AttributeValue = string | number | LookupTableOptions;

export interface DicomOptions extends Partial<Record<AttributeName, AttributeValue>> {
  syntax?: SyntaxName;
  /** Uncompressed bytes, or a list of compressed fragments. */
  pixelData?: Uint8Array | Uint8Array[];
}

function encodeInteger(value: number, byteCount: number, syntax: SyntaxName): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntLE(value, 0, byteCount);
  return syntax === "bigEndian" ? bytes.reverse() : bytes;
}

function encodeHeader(tag: number, valueRepresentation: string, length: number, syntax: SyntaxName): Buffer {
  const tagBytes = [encodeInteger(tag >>> 16, 2, syntax), encodeInteger(tag & 0xffff, 2, syntax)];
  if (syntax === "implicit") return Buffer.concat([...tagBytes, encodeInteger(length, 4, syntax)]);
  const lengthBytes = ["OB", "OW", "SQ"].includes(valueRepresentation)
    ? [Buffer.alloc(2), encodeInteger(length, 4, syntax)]
    : [encodeInteger(length, 2, syntax)];
  return Buffer.concat([...tagBytes, Buffer.from(valueRepresentation), ...lengthBytes]);
}

function encodeElement(
  tag: number,
  valueRepresentation: string,
  value: Uint8Array,
  syntax: SyntaxName,
): Buffer {
  const padding = Buffer.alloc(value.length % 2);
  return Buffer.concat([
    encodeHeader(tag, valueRepresentation, value.length + padding.length, syntax),
    value,
    padding,
  ]);
}

/** Returns the one item of a LUT sequence. */
function encodeLookupTable({ entryCount, firstValue, data }: LookupTableOptions, syntax: SyntaxName): Buffer {
  const descriptor = [entryCount, firstValue, 16].map((value) => encodeInteger(value & 0xffff, 2, syntax));
  const elements = [
    encodeElement(LUT_DESCRIPTOR_TAG, "US", Buffer.concat(descriptor), syntax),
    encodeElement(LUT_DATA_TAG, "OW", data, syntax),
  ];
  return encodeElement(ITEM_TAG, "", Buffer.concat(elements), "implicit");
}

function encodeValue(value: AttributeValue, valueRepresentation: string, syntax: SyntaxName): Buffer {
  if (typeof value === "object") return encodeLookupTable(value, syntax);
  return valueRepresentation === "US" ? encodeInteger(Number(value), 2, syntax) : Buffer.from(String(value));
}

function encodePixelData(pixelData: Uint8Array | Uint8Array[], syntax: SyntaxName): Buffer {
  if (!Array.isArray(pixelData)) return encodeElement(PIXEL_DATA_TAG, "OB", pixelData, syntax);
  const emptyOffsetTable = Buffer.alloc(0);
  return Buffer.concat([
    encodeHeader(PIXEL_DATA_TAG, "OB", UNDEFINED_LENGTH, syntax),
    ...[emptyOffsetTable, ...pixelData].map((item) => encodeElement(ITEM_TAG, "", item, "implicit")),
    encodeHeader(SEQUENCE_END_TAG, "", 0, "implicit"),
  ]);
}

/** Writes a DICOM file. By default it holds 2 × 2 black pixels of 16 bits; `undefined` omits an attribute. */
export function buildDicomFile(overrides: DicomOptions = {}): Buffer {
  const defaults = {
    modality: "DX",
    photometricInterpretation: "MONOCHROME2",
    rows: 2,
    columns: 2,
    bitsAllocated: 16,
  };
  const { syntax = "explicit", ...options } = { ...defaults, ...overrides };
  const pixelData =
    "pixelData" in options
      ? options.pixelData
      : Buffer.alloc(2 * Number(options.rows) * Number(options.columns));

  const elements = (Object.keys(DICTIONARY) as AttributeName[]).flatMap((name) => {
    const value = options[name];
    if (value === undefined) return [];
    const [tag, valueRepresentation] = DICTIONARY[name];
    return [encodeElement(tag, valueRepresentation, encodeValue(value, valueRepresentation, syntax), syntax)];
  });
  const dataSet = Buffer.concat(pixelData ? [...elements, encodePixelData(pixelData, syntax)] : elements);
  return Buffer.concat([
    Buffer.alloc(128),
    Buffer.from("DICM"),
    encodeElement(TRANSFER_SYNTAX_TAG, "UI", Buffer.from(TRANSFER_SYNTAXES[syntax]), "explicit"),
    syntax === "deflated" ? deflateRawSync(dataSet) : dataSet,
  ]);
}
