import type { DataSet } from "dicom-parser";
import type { Samples } from "./decode-frame";
import { TAGS } from "./dicom-tags";
import { lookUpEntry, readLookupTable } from "./lookup-table";
import type { PixelFormat } from "./pixel-format";

interface ValueRange {
  min: number;
  max: number;
}

/** DICOM's value-of-interest transform. Its brightness, from 0 to 1, varies only between `min` and `max`. */
interface VoiTransform extends ValueRange {
  getBrightness(value: number): number;
}

const MAX_SURVEY_SAMPLE_COUNT = 50_000;
/** Leaves burnt-in text and dead pixels out of an automatic window. */
const OUTLIER_FRACTION = 0.002;

/** Returns the function from a stored bit pattern to its value after the Modality LUT or the rescale. */
function createRescaler(dataSet: DataSet, { bitsStored, isSigned }: PixelFormat): (sample: number) => number {
  const table = readLookupTable(dataSet, TAGS.modalityLutSequence, isSigned);
  const slope = dataSet.floatString(TAGS.rescaleSlope) || 1;
  const intercept = dataSet.floatString(TAGS.rescaleIntercept) || 0;
  const valueCount = 2 ** bitsStored;
  return (sample) => {
    // The unused high bits may hold an overlay.
    const bits = sample % valueCount;
    const value = isSigned && bits >= valueCount / 2 ? bits - valueCount : bits;
    return table ? lookUpEntry(table, value) : value * slope + intercept;
  };
}

function measureValueRange(samples: Samples, rescaleSample: (sample: number) => number): ValueRange {
  const length = Math.min(samples.length, MAX_SURVEY_SAMPLE_COUNT);
  const values = new Float64Array(length)
    .map((_value, index) => rescaleSample(samples[Math.floor((index * samples.length) / length)] ?? 0))
    .sort();
  const getRange = (outlierCount: number): ValueRange => ({
    min: values[outlierCount] ?? 0,
    max: values[length - 1 - outlierCount] ?? 0,
  });
  const range = getRange(Math.floor(length * OUTLIER_FRACTION));
  return range.max > range.min ? range : getRange(0);
}

function computeFraction(value: number, { min, max }: ValueRange): number {
  return (value - min) / (max - min || 1);
}

function createLinearTransform(range: ValueRange): VoiTransform {
  return { ...range, getBrightness: (value) => computeFraction(value, range) };
}

function readTableTransform(dataSet: DataSet, { isSigned }: PixelFormat): VoiTransform | null {
  const table = readLookupTable(dataSet, TAGS.voiLutSequence, isSigned);
  if (table === null) return null;
  const entryRange = {
    min: table.entries.reduce((min, entry) => Math.min(min, entry)),
    max: table.entries.reduce((max, entry) => Math.max(max, entry)),
  };
  if (entryRange.min === entryRange.max) return null;
  return { ...table, getBrightness: (value) => computeFraction(lookUpEntry(table, value), entryRange) };
}

function readWindowTransform(dataSet: DataSet): VoiTransform | null {
  const center = dataSet.floatString(TAGS.windowCenter) ?? NaN;
  const width = dataSet.floatString(TAGS.windowWidth) ?? NaN;
  const isValid = Number.isFinite(center) && width > 1;
  if (!isValid) return null;
  const range = { min: center - width / 2, max: center + width / 2 - 1 };
  if (dataSet.string(TAGS.voiLutFunction) !== "SIGMOID") return createLinearTransform(range);
  return { ...range, getBrightness: (value) => 1 / (1 + Math.exp((-4 * (value - center)) / width)) };
}

/** Returns the gray level of every bit pattern, after sign, rescale, VOI transform and inversion. */
export function buildGrayTable(dataSet: DataSet, format: PixelFormat, samples: Samples): Uint8ClampedArray {
  const rescaleSample = createRescaler(dataSet, format);
  const valueRange = measureValueRange(samples, rescaleSample);
  // A transform that misses every value would give a blank image.
  const storedTransform = [readTableTransform(dataSet, format), readWindowTransform(dataSet)].find(
    (candidate) => candidate !== null && candidate.min <= valueRange.max && candidate.max >= valueRange.min,
  );
  const transform = storedTransform ?? createLinearTransform(valueRange);
  // A DX file states one inversion in both ways.
  const isInverted =
    format.colorSpace === "invertedGray" || dataSet.string(TAGS.presentationLutShape) === "INVERSE";

  return new Uint8ClampedArray(256 ** samples.BYTES_PER_ELEMENT).map((_level, sample) => {
    const brightness = transform.getBrightness(rescaleSample(sample));
    return 255 * (isInverted ? 1 - brightness : brightness);
  });
}
