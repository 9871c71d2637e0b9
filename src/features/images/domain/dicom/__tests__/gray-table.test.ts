import { encodeSamples, OFFSET_WINDOW, renderRow } from "./render-dicom";

describe("rescale and window", () => {
  test("the window clips values outside it", async () => {
    expect(await renderRow([0, 1100, 4000], OFFSET_WINDOW)).toEqual([0, 100, 255]);
  });

  test("the first of several windows applies", async () => {
    expect(await renderRow([1100], { windowCenter: "1128\\50", windowWidth: "256\\100" })).toEqual([100]);
  });

  test("a sigmoid window keeps contrast beyond its edges", async () => {
    const options = { ...OFFSET_WINDOW, voiLutFunction: "SIGMOID" };
    expect(await renderRow([936, 1000, 1256], options)).toEqual([12, 30, 225]);
  });

  test.each([12, 16])("signed samples of %d bits keep their order", async (bitsStored) => {
    expect(
      await renderRow([-100, 0, 100], {
        bitsStored,
        pixelRepresentation: 1,
        windowCenter: 0,
        windowWidth: 256,
      }),
    ).toEqual([28, 128, 228]);
  });

  test("bits above Bits Stored are ignored", async () => {
    expect(await renderRow([0x8000 + 1100], { ...OFFSET_WINDOW, bitsStored: 12 })).toEqual([100]);
  });

  test("rescale applies before the window", async () => {
    expect(await renderRow([10, 50], { ...OFFSET_WINDOW, rescaleSlope: 2, rescaleIntercept: 1000 })).toEqual([
      20, 100,
    ]);
  });

  test.each([
    ["no window", {}],
    ["a window that misses every value", OFFSET_WINDOW],
  ])("with %s the values span the gray scale", async (_name, options) => {
    expect(await renderRow([100, 120, 200], options)).toEqual([0, 51, 255]);
  });
});

describe("lookup tables", () => {
  const buildTable = (firstValue, entries) => ({
    firstValue,
    entryCount: entries.length,
    data: encodeSamples(entries),
  });
  /** Entries of 12 bits that give the gray levels 0, 51, 204 and 255. */
  const CURVE = [0, 819, 3276, 4095];

  test.each(["explicit", "implicit"])("a VOI LUT applies in %s syntax", async (syntax) => {
    expect(await renderRow([100, 101, 102, 103], { syntax, voiLut: buildTable(100, CURVE) })).toEqual([
      0, 51, 204, 255,
    ]);
  });

  test("values outside a VOI LUT get its nearest entry", async () => {
    expect(await renderRow([0, 101, 4000], { voiLut: buildTable(100, CURVE) })).toEqual([0, 51, 255]);
  });

  test("a VOI LUT takes precedence over a window", async () => {
    expect(await renderRow([1101], { ...OFFSET_WINDOW, voiLut: buildTable(1100, CURVE) })).toEqual([51]);
  });

  test("a VOI LUT of signed samples can start below zero", async () => {
    expect(await renderRow([-1, 0], { pixelRepresentation: 1, voiLut: buildTable(-2, CURVE) })).toEqual([
      51, 204,
    ]);
  });

  test("a VOI LUT can have one byte per entry", async () => {
    const voiLut = { firstValue: 0, entryCount: 4, data: Uint8Array.of(0, 10, 200, 255) };
    expect(await renderRow([1, 2], { voiLut })).toEqual([10, 200]);
  });

  test("a VOI LUT can have 65,536 entries", async () => {
    expect(await renderRow([257 * 200], { voiLut: buildTable(0, [...Array(2 ** 16).keys()]) })).toEqual([
      200,
    ]);
  });

  test.each([
    ["misses every value", buildTable(3000, CURVE)],
    ["is constant", buildTable(1100, [7, 7])],
    ["is incomplete", { ...buildTable(1100, CURVE), entryCount: 6 }],
  ])("the window replaces a VOI LUT that %s", async (_description, voiLut) => {
    expect(await renderRow([1101], { ...OFFSET_WINDOW, voiLut })).toEqual([101]);
  });

  test("a Modality LUT applies before the window", async () => {
    expect(await renderRow([5, 6], { ...OFFSET_WINDOW, modalityLut: buildTable(5, [1020, 1200]) })).toEqual([
      20, 200,
    ]);
  });
});

test.each([
  ["MONOCHROME1", undefined, 200],
  ["MONOCHROME1", "INVERSE", 200],
  ["MONOCHROME2", "INVERSE", 200],
  ["MONOCHROME2", "IDENTITY", 55],
])(
  "%s with Presentation LUT Shape %s shows level 55 as %d",
  async (photometricInterpretation, presentationLutShape, expectedLevel) => {
    const options = { ...OFFSET_WINDOW, photometricInterpretation, presentationLutShape };
    expect(await renderRow([1055], options)).toEqual([expectedLevel]);
  },
);
