import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import Bone from "lucide-react-native/icons/bone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Icon } from "../../../components/icon";
import { Touchable } from "../../../components/touchable";
import { convertToCalendarDate } from "../../../core/i18n/calendar-date";
import { joinDetails } from "../../../core/i18n/join-details";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { useServices } from "../../../core/services/services-context";
import { createStylesHook } from "../../../theme/surface";
import { radii, spacing } from "../../../theme/tokens";
import { StatusBadge } from "../../cases/components/status-badge";
import { ImageThumbnail } from "../../images/components/image-thumbnail";
import type { CaseSummary } from "../domain/case-summary";

const THUMBNAIL_SIZE = { width: 60, height: 68 };

function useUpdateDateText(updatedAt: string): string {
  const { t } = useTranslation();
  const { formatDate, formatDayAndMonth } = useFormatter();
  const currentTime = useServices().clock.getCurrentTime();
  const updateTime = new Date(updatedAt);
  const dayCount = differenceInCalendarDays(currentTime, updateTime);
  if (Number.isNaN(dayCount)) return "";
  if (dayCount === 0) return t("today");
  if (dayCount === 1) return t("yesterday");
  const date = convertToCalendarDate(updateTime);
  return updateTime.getFullYear() === currentTime.getFullYear() ? formatDayAndMonth(date) : formatDate(date);
}

interface CaseCardProps {
  summary: CaseSummary;
  onOpen: () => void;
  onDelete: () => void;
}

export function CaseCard({ summary, onOpen, onDelete }: CaseCardProps): ReactElement {
  const { t } = useTranslation(["cases", "common"]);
  const styles = useStyles();
  const dateText = useUpdateDateText(summary.updatedAt);
  const details = joinDetails([
    summary.isSample ? t("sample") : summary.initials,
    summary.side === "NA" ? null : t(`common:sides.${summary.side}`),
    t(`regions.${summary.region}`),
  ]);
  return (
    <Touchable
      onPress={onOpen}
      accessibilityActions={[{ name: "delete", label: t("deletion.confirm") }]}
      onAccessibilityAction={onDelete}
      style={styles.card}
    >
      {summary.thumbPath === null ? (
        <View style={styles.placeholder}>
          <Icon icon={Bone} color="textMuted" />
        </View>
      ) : (
        <ImageThumbnail path={summary.thumbPath} style={THUMBNAIL_SIZE} />
      )}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="section" numberOfLines={2} style={styles.title}>
            {summary.label}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {dateText}
          </AppText>
        </View>
        {summary.diagnosis !== null && (
          <AppText color="textSecondary" numberOfLines={1}>
            {summary.diagnosis}
          </AppText>
        )}
        <View style={styles.statusLine}>
          <AppText variant="caption" color="textMuted" style={styles.details}>
            {details}
          </AppText>
          <StatusBadge status={summary.status} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm + spacing.xxs,
    paddingRight: spacing.md,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.card,
  },
  placeholder: {
    ...THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.field,
    borderRadius: radii.field,
  },
  text: { flex: 1 },
  titleLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  // With large text, the date moves to a line of its own.
  title: { flexGrow: 1, flexBasis: "55%" },
  statusLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    marginTop: spacing.xxs,
  },
  details: { flexShrink: 1 },
}));
