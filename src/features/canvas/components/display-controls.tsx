import Contrast from "lucide-react-native/icons/contrast";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Chip } from "../../../components/chip";
import { Icon } from "../../../components/icon";
import { Slider } from "../../../components/slider";
import { spacing } from "../../../theme/tokens";
import { DEFAULT_DISPLAY_SETTINGS } from "../domain/display-settings";
import { setDisplaySettings, useDisplaySettings } from "../store/display-store";
import { floatingStyles } from "./floating-styles";

const SLIDERS = [
  { setting: "brightness", icon: Sun },
  { setting: "contrast", icon: Contrast },
] as const;

const NEUTRAL_POSITION = 50;

/** Floats over the canvas: a sheet's backdrop would darken the image that is being adjusted. */
export function DisplayControls({ filePath }: { filePath: string }): ReactElement {
  const { t } = useTranslation("canvas");
  const settings = useDisplaySettings(filePath);
  return (
    <View style={[floatingStyles.card, styles.card]}>
      {SLIDERS.map(({ setting, icon }) => (
        <View key={setting} style={styles.row}>
          <Icon icon={icon} color="textSecondary" size={18} />
          <Slider
            label={t(`display.${setting}`)}
            value={(settings[setting] + 1) * NEUTRAL_POSITION}
            min={0}
            max={2 * NEUTRAL_POSITION}
            step={1}
            onChange={(position) =>
              setDisplaySettings(filePath, { ...settings, [setting]: position / NEUTRAL_POSITION - 1 })
            }
          />
        </View>
      ))}
      <View style={[styles.row, styles.actions]}>
        <Chip
          role="checkbox"
          label={t("display.invert")}
          isSelected={settings.isInverted}
          onPress={() => setDisplaySettings(filePath, { ...settings, isInverted: !settings.isInverted })}
        />
        <Button
          variant="link"
          label={t("display.reset")}
          isDisabled={settings === DEFAULT_DISPLAY_SETTINGS}
          onPress={() => setDisplaySettings(filePath, DEFAULT_DISPLAY_SETTINGS)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: 240, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", columnGap: spacing.sm },
  actions: { flexWrap: "wrap", justifyContent: "space-between" },
});
