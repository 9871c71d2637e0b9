import { useEffect, useState } from "react";
import { ReduceMotion, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { durationsMs } from "../../../theme/tokens";

interface Simulation {
  /** 0 before the correction and 1 after it. */
  progress: SharedValue<number>;
  /** Also true while the segments rotate back. */
  isDisplaced: boolean;
}

/** Animates the distal segments between their two positions. */
export function useSimulation(isCorrected: boolean): Simulation {
  const progress = useSharedValue(isCorrected ? 1 : 0);
  const [isDisplaced, setIsDisplaced] = useState(isCorrected);
  if (isCorrected && !isDisplaced) setIsDisplaced(true);

  useEffect(() => {
    progress.set(
      withTiming(isCorrected ? 1 : 0, { duration: durationsMs.long, reduceMotion: ReduceMotion.System }),
    );
    if (isCorrected) return undefined;
    const timeoutId = setTimeout(() => setIsDisplaced(false), durationsMs.long);
    return () => clearTimeout(timeoutId);
  }, [isCorrected, progress]);

  return { progress, isDisplaced };
}
