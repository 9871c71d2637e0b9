import NativeSlider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { usePalette } from "../theme/surface";
import { sizes } from "../theme/tokens";

interface SliderProps {
  /** The accessible name. */
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  /** Called once when the user releases the thumb. */
  onChangeEnd?: (value: number) => void;
}

export function Slider({ label, value, min, max, step, onChange, onChangeEnd }: SliderProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeSlider
      accessibilityLabel={label}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      onValueChange={onChange}
      onSlidingComplete={onChangeEnd}
      minimumTrackTintColor={palette.primary}
      maximumTrackTintColor={palette.track}
      thumbTintColor={palette.onOutline}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flexGrow: 1, height: sizes.touchTarget } });
