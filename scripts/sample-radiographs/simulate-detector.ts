import sharp, { type Sharp } from "sharp";
import { HEIGHT_PX, WIDTH_PX, type Layer } from "./projection/layer";
import { createRandomGenerator } from "./projection/noise";

const BLACK_LEVEL = 6;
const WHITE_LEVEL = 238;
const TONE_GAIN = 1.5;
const TONE_EXPONENT = 1.5;
/** Gray levels added to any tissue, which keeps the skin line visible. */
const SKIN_BOOST = { level: 13, attenuation: 0.03 };
/** Quantum noise grows with attenuation, because fewer photons reach the detector. */
const NOISE_LEVELS = { air: 2.5, perAttenuation: 11 };
const UNSHARPNESS_SIGMA_PX = 0.7;
const EDGE_ENHANCEMENT = { sigma: 10, m1: 0.55, m2: 0.55, y2: 6, y3: 3 };

/** Converts attenuation to gray levels, with the noise, blur and edge enhancement of a digital detector. */
export function simulateDetector(attenuations: Layer, noiseStreamId: number): Sharp {
  const getRandom = createRandomGenerator(noiseStreamId);
  const levels = attenuations.map((value) => {
    const attenuation = Math.max(0, value);
    const brightness = 1 - Math.exp(-TONE_GAIN * attenuation ** TONE_EXPONENT);
    const noiseLevel = NOISE_LEVELS.air + NOISE_LEVELS.perAttenuation * Math.sqrt(Math.min(1, attenuation));
    const skinLevel = SKIN_BOOST.level * (1 - Math.exp(-attenuation / SKIN_BOOST.attenuation));
    return (
      BLACK_LEVEL +
      skinLevel +
      (WHITE_LEVEL - BLACK_LEVEL) * brightness +
      noiseLevel * (getRandom() - getRandom())
    );
  });
  return sharp(new Uint8ClampedArray(levels), { raw: { width: WIDTH_PX, height: HEIGHT_PX, channels: 1 } })
    .blur({ sigma: UNSHARPNESS_SIGMA_PX, precision: "float" })
    .sharpen(EDGE_ENHANCEMENT)
    .toColorspace("b-w");
}
