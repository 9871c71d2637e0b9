import FileText from "lucide-react-native/icons/file-text";
import FolderArchive from "lucide-react-native/icons/folder-archive";
import ImageIcon from "lucide-react-native/icons/image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Icon } from "../../../components/icon";
import { spacing } from "../../../theme/tokens";
import { EXPORT_FORMATS, type ExportFormat } from "../domain/export-request";
import { OptionTile } from "./option-tile";

const FORMAT_ICONS = { png: ImageIcon, pdf: FileText, zip: FolderArchive };

interface FormatPickerProps {
  value: ExportFormat;
  onChange: (format: ExportFormat) => void;
  hasImages: boolean;
  isDisabled: boolean;
}

export function FormatPicker({ value, onChange, hasImages, isDisabled }: FormatPickerProps): ReactElement {
  const { t } = useTranslation("export");
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t("formats.label")} style={styles.row}>
        {EXPORT_FORMATS.map((format) => {
          const isUnavailable = format === "png" && !hasImages;
          return (
            <OptionTile
              key={format}
              direction="column"
              title={t(`formats.${format}.title`)}
              details={isUnavailable ? t("formats.noImages") : format.toUpperCase()}
              isSelected={format === value}
              isDisabled={isDisabled || isUnavailable}
              onPress={() => onChange(format)}
              style={styles.tile}
            >
              <Icon icon={FORMAT_ICONS[format]} color={format === value ? "onPrimary" : "primary"} />
            </OptionTile>
          );
        })}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t(`formats.${value}.description`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  // With large text, the tiles wrap before their titles do.
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: "31%" },
});
