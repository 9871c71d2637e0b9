import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import { useContext, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { useFieldStyles } from "../../../components/field-styles";
import { Icon } from "../../../components/icon";
import { BottomSheet } from "../../../components/modals/bottom-sheet";
import { Touchable } from "../../../components/touchable";
import { convertToCalendarDate, convertToLocalNoon } from "../../../core/i18n/calendar-date";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import type { DateFieldProps } from "../../../core/services/core-services";
import { useServices } from "../../../core/services/services-context";
import { SurfaceContext, usePalette } from "../../../theme/surface";

export function NativeDateField({ label, value, onChange }: DateFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useFormatter();
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const surface = useContext(SurfaceContext);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [sheetDate, setSheetDate] = useState(clock.getCurrentTime);
  const text = value === null ? t("chooseDate") : formatDate(value);

  function openPicker(): void {
    const initialDate = convertToLocalNoon(value ?? convertToCalendarDate(clock.getCurrentTime()));
    Keyboard.dismiss();
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open({
        mode: "date",
        value: initialDate,
        onValueChange: (_event, date) => onChange(convertToCalendarDate(date)),
      });
    } else {
      setSheetDate(initialDate);
      setIsSheetOpen(true);
    }
  }

  function confirmSheetDate(): void {
    setIsSheetOpen(false);
    onChange(convertToCalendarDate(sheetDate));
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={text} onPress={openPicker} style={fieldStyles.box}>
        <Icon icon={Calendar} color="textMuted" size={18} />
        <AppText variant="input" color={value === null ? "textMuted" : "text"}>
          {text}
        </AppText>
      </Touchable>
      <BottomSheet
        title={label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label={t("actions.done")} onPress={confirmSheetDate} />}
      >
        <DateTimePicker
          mode="date"
          display="inline"
          locale={i18n.language}
          themeVariant={surface}
          accentColor={palette.primary}
          value={sheetDate}
          onValueChange={(_event, date) => setSheetDate(date)}
          style={styles.picker}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
