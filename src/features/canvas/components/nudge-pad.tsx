import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../components/icon";
import { Touchable } from "../../../components/touchable";
import type { NudgeDirection } from "../../../core/services/canvas-services";
import { sizes } from "../../../theme/tokens";
import type { NudgeHandler } from "../hooks/use-nudge";
import { floatingStyles } from "./floating-styles";

const BUTTONS = [
  { direction: "left", icon: ChevronLeft },
  { direction: "up", icon: ChevronUp },
  { direction: "down", icon: ChevronDown },
  { direction: "right", icon: ChevronRight },
] as const;

const REPEAT_INTERVAL_MS = 120;

/** `onNudge` must keep its identity. A held button repeats. */
export function NudgePad({ onNudge }: { onNudge: NudgeHandler }): ReactElement {
  const { t } = useTranslation("canvas");
  const [heldDirection, setHeldDirection] = useState<NudgeDirection | null>(null);

  useEffect(() => {
    if (heldDirection === null) return undefined;
    onNudge(heldDirection, "move");
    const intervalId = setInterval(() => onNudge(heldDirection, "move"), REPEAT_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      onNudge(null, "end");
    };
  }, [heldDirection, onNudge]);

  return (
    <View style={[floatingStyles.card, styles.pad]}>
      {BUTTONS.map(({ direction, icon }) => (
        <Touchable
          key={direction}
          aria-label={t(`nudge.${direction}`)}
          onPress={() => onNudge(direction)}
          onLongPress={() => setHeldDirection(direction)}
          onPressOut={() => setHeldDirection(null)}
          style={styles.button}
        >
          <Icon icon={icon} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { height: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
