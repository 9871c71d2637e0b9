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

const KEY_STEP_COUNTS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

export function Slider({ label, value, min, max, step, onChange, onChangeEnd }: SliderProps): ReactElement {
  const palette = usePalette();

  function handleKeyDown(event: { nativeEvent: { key: string }; stopPropagation: () => void }): void {
    const stepCount = KEY_STEP_COUNTS[event.nativeEvent.key];
    if (stepCount === undefined) return;
    event.stopPropagation();
    const nextValue = Math.min(max, Math.max(min, value + stepCount * step));
    onChange(nextValue);
    onChangeEnd?.(nextValue);
  }

  // The library's desktop slider has no keyboard support, and its prop types lack `onKeyDown`.
  const keyboardProps = { tabIndex: 0, onKeyDown: handleKeyDown } as const;

  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      // A fractional accessibility value crashes Fabric.
      aria-valuenow={Math.round(value)}
      {...keyboardProps}
      // The library draws the value 0 at the minimum, so its own range always starts at 0.
      value={value - min}
      maximumValue={max - min}
      step={step}
      tapToSeek
      onValueChange={(offset) => onChange(min + offset)}
      onSlidingComplete={(offset) => onChangeEnd?.(min + offset)}
      minimumTrackTintColor={palette.primary}
      maximumTrackTintColor={palette.track}
      thumbTintColor={palette.onOutline}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flexGrow: 1, height: sizes.touchTarget } });
