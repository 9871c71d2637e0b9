import Camera from "lucide-react-native/icons/camera";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Icon } from "../../../components/icon";
import { Touchable } from "../../../components/touchable";
import type { ImageSource } from "../../../core/services/image-services";
import { useServices } from "../../../core/services/services-context";
import { palettes, radii, spacing } from "../../../theme/tokens";

// The exported file measures best, so it takes the place of a camera's shutter.
const SOURCE_BUTTONS = [
  { source: "camera", icon: Camera, isMain: false },
  { source: "files", icon: FolderOpen, isMain: true },
  { source: "library", icon: Images, isMain: false },
] as const;

interface SourceButtonsProps {
  isDisabled: boolean;
  onChoose: (source: ImageSource) => void;
}

export function SourceButtons({ isDisabled, onChoose }: SourceButtonsProps): ReactElement {
  const { t } = useTranslation("images");
  const { sources } = useServices().imagePicker;
  return (
    <View style={styles.row}>
      {SOURCE_BUTTONS.filter(({ source }) => sources.includes(source)).map(({ source, icon, isMain }) => (
        <Touchable key={source} disabled={isDisabled} onPress={() => onChoose(source)} style={styles.button}>
          <View style={[styles.ring, isMain && styles.mainRing]}>
            <View style={[styles.disc, isMain && styles.mainDisc]}>
              <Icon icon={icon} color={isMain ? "onPrimary" : "text"} size={isMain ? 28 : undefined} />
            </View>
          </View>
          <AppText variant="label" color={isMain ? "text" : "textSecondary"} style={styles.label}>
            {t(`sources.${source}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const circle = { alignItems: "center", justifyContent: "center", borderRadius: radii.pill } as const;

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center" },
  button: { flex: 1, maxWidth: 140, alignItems: "center", gap: spacing.xs, borderRadius: radii.card },
  ring: { ...circle, width: 76, height: 76 },
  mainRing: { borderWidth: 2, borderColor: palettes.dark.text },
  disc: {
    ...circle,
    width: 56,
    height: 56,
    backgroundColor: palettes.dark.card,
    borderWidth: 1,
    borderColor: palettes.dark.border,
  },
  mainDisc: { width: 64, height: 64, backgroundColor: palettes.dark.primary, borderWidth: 0 },
  label: { textAlign: "center" },
});
