import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { PagedItems } from "../../../components/paged-items";
import { Section } from "../../../components/section";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { useAppNavigation } from "../../../navigation/routes";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { MAX_PAIN, type FollowUp } from "../../follow-ups/domain/follow-up";
import { ImageThumbnail } from "../../images/components/image-thumbnail";
import type { CaseImage } from "../../images/domain/case-image";
import type { CaseContents } from "../../report/domain/case-contents";
import { EmptySection } from "./empty-section";
import { PREVIEW_LINE_COUNT, RecordCard } from "./record-card";

const INITIAL_FOLLOW_UP_COUNT = 5;
const MAX_THUMBNAIL_COUNT = 4;

function Score({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View>
      <AppText variant="value">{text}</AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

function FollowUpCard({
  followUp,
  images,
}: {
  followUp: FollowUp;
  images: readonly CaseImage[];
}): ReactElement {
  const { t } = useTranslation("followUps");
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const { id, caseId, date, intervalLabel, outcome, romDeg, pain } = followUp;
  return (
    <RecordCard onPress={() => navigation.navigate("FollowUpEditor", { caseId, followUpId: id })}>
      <View style={styles.titleRow}>
        <AppText variant="section" numberOfLines={2} style={styles.title}>
          {intervalLabel ?? formatDate(date)}
        </AppText>
        {intervalLabel !== null && (
          <AppText variant="caption" color="textMuted">
            {formatDate(date)}
          </AppText>
        )}
      </View>
      {(romDeg !== null || pain !== null) && (
        <View style={styles.scores}>
          {romDeg !== null && <Score label={t("fields.rom")} text={t("romValue", { value: romDeg })} />}
          {pain !== null && (
            <Score label={t("fields.pain")} text={t("painValue", { value: pain, max: MAX_PAIN })} />
          )}
        </View>
      )}
      {outcome !== null && (
        <AppText color="textSecondary" numberOfLines={PREVIEW_LINE_COUNT}>
          {outcome}
        </AppText>
      )}
      {images.length > 0 && (
        <View style={styles.thumbnails}>
          {images.slice(0, MAX_THUMBNAIL_COUNT).map((image) => (
            <ImageThumbnail key={image.id} path={image.thumbPath} style={styles.thumbnail} />
          ))}
          <AppText variant="caption" color="textMuted">
            {t("images.count", { count: images.length })}
          </AppText>
        </View>
      )}
    </RecordCard>
  );
}

export function FollowUpsSection({ contents }: { contents: CaseContents }): ReactElement {
  const { t } = useTranslation("caseDetail");
  const navigation = useAppNavigation();
  const { caseRecord, followUps, images } = contents;
  const openEditor = (): void => navigation.navigate("FollowUpEditor", { caseId: caseRecord.id });
  return (
    <Section
      title={t("followUps.title")}
      action={<Button variant="link" icon={Plus} label={t("followUps.add")} onPress={openEditor} />}
    >
      {followUps.length === 0 && (
        <EmptySection icon={CalendarClock} message={t("followUps.empty")} onPress={openEditor} />
      )}
      <PagedItems items={[...followUps].reverse()} initialCount={INITIAL_FOLLOW_UP_COUNT}>
        {(visibleFollowUps) =>
          visibleFollowUps.map((followUp) => (
            <FollowUpCard
              key={followUp.id}
              followUp={followUp}
              images={images.filter((image) => followUp.imageIds.includes(image.id))}
            />
          ))
        }
      </PagedItems>
    </Section>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  title: { flexShrink: 1 },
  scores: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl },
  thumbnails: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.segment },
});
