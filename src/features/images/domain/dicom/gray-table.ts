import type { DataSet } from "dicom-parser";
import type { Samples } from "./decode-frame";
import { TAGS } from "./dicom-tags";
import type { PixelFormat } from "./pixel-format";

/** The rescaled values that are shown as black and as white. */
interface ValueRange {
  min: number;
  max: number;
}

const MAX_SURVEY_SAMPLE_COUNT = 50_000;
/** Leaves burnt-in text and dead pixels out of an automatic window. */
const OUTLIER_FRACTION = 0.002;

/** Returns the function from a stored bit pattern to its rescaled value. */
function createRescaler(dataSet: DataSet, { bitsStored, isSigned }: PixelFormat): (sample: number) => number {
  const slope = dataSet.floatString(TAGS.rescaleSlope) || 1;
  const intercept = dataSet.floatString(TAGS.rescaleIntercept) || 0;
  const valueCount = 2 ** bitsStored;
  return (sample) => {
    // The unused high bits may hold an overlay.
    const value = sample % valueCount;
    return (isSigned && value >= valueCount / 2 ? value - valueCount : value) * slope + intercept;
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

function readWindow(dataSet: DataSet): ValueRange | null {
  // The window then refers to the output of a table that the import does not apply.
  if (dataSet.elements[TAGS.modalityLutSequence]) return null;
  const center = dataSet.floatString(TAGS.windowCenter) ?? NaN;
  const width = dataSet.floatString(TAGS.windowWidth) ?? NaN;
  return Number.isFinite(center) && width > 1
    ? { min: center - width / 2, max: center + width / 2 - 1 }
    : null;
}

/** Returns the gray level of every bit pattern, after sign, rescale, window and inversion. */
export function buildGrayTable(dataSet: DataSet, format: PixelFormat, samples: Samples): Uint8ClampedArray {
  const rescaleSample = createRescaler(dataSet, format);
  const valueRange = measureValueRange(samples, rescaleSample);
  const storedWindow = readWindow(dataSet);
  // A window that misses every value would give a blank image.
  const isWindowUsable =
    storedWindow !== null && storedWindow.min <= valueRange.max && storedWindow.max >= valueRange.min;
  const { min, max } = isWindowUsable ? storedWindow : valueRange;
  const isSigmoid = isWindowUsable && dataSet.string(TAGS.voiLutFunction) === "SIGMOID";

  return new Uint8ClampedArray(256 ** samples.BYTES_PER_ELEMENT).map((_level, sample) => {
    const fraction = (rescaleSample(sample) - min) / (max - min || 1);
    const brightness = isSigmoid ? 1 / (1 + Math.exp(2 - 4 * fraction)) : fraction;
    return 255 * (format.colorSpace === "invertedGray" ? 1 - brightness : brightness);
  });
}
