import Contrast from "lucide-react-native/icons/contrast";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Chip } from "../../../components/chip";
import { Icon } from "../../../components/icon";
import { Slider } from "../../../components/slider";
import { spacing } from "../../../theme/tokens";
import { DEFAULT_DISPLAY_SETTINGS } from "../domain/display-settings";
import { setDisplaySettings, useDisplaySettings } from "../store/display-store";
import { floatingStyles } from "./floating-styles";

const MIN_BLEND_MODE_API_LEVEL = 29;

/** Display settings are blended overlays, which Android draws opaque before version 10. */
export function supportsDisplayControls(): boolean {
  return Platform.OS !== "android" || Platform.Version >= MIN_BLEND_MODE_API_LEVEL;
}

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
      <View style={styles.sliders}>
        {SLIDERS.map(({ setting, icon }) => (
          <View key={setting} style={styles.row}>
            <Icon icon={icon} color="textSecondary" size={18} />
            <View style={styles.slider}>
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
          </View>
        ))}
      </View>
      <View>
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
  // Two rows high, so that most of the image stays visible on a small phone.
  card: {
    width: 280,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  sliders: { flexGrow: 1, flexBasis: "50%" },
  slider: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", columnGap: spacing.sm },
});
