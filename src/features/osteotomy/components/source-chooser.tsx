import ChevronRight from "lucide-react-native/icons/chevron-right";
import ImagePlus from "lucide-react-native/icons/image-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { Icon } from "../../../components/icon";
import { MessageState } from "../../../components/message-state";
import { ScrollBody } from "../../../components/scroll-body";
import { joinDetails } from "../../../core/i18n/join-details";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { useAppNavigation } from "../../../navigation/routes";
import { radii, spacing } from "../../../theme/tokens";
import { ImageThumbnail } from "../../images/components/image-thumbnail";
import type { CaseImage } from "../../images/domain/case-image";
import { formatValue } from "../../measurement/domain/format-value";
import type { Measurement } from "../../measurement/domain/measurement";
import type { SourceCandidates } from "../data/load-planner-source";
import { createDescriptionContext } from "../domain/plan-description";

const THUMBNAIL_SIZE = 72;

interface CandidateCardProps {
  title: string;
  image: CaseImage;
  measurement?: Measurement;
  onPress: () => void;
}

function CandidateCard({ title, image, measurement, onPress }: CandidateCardProps): ReactElement {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const hkaDeg = measurement?.values.hka;
  const hka =
    hkaDeg === undefined
      ? null
      : formatValue("hka", hkaDeg, createDescriptionContext(image, null, i18n, formatter));
  return (
    <Card onPress={onPress} style={styles.card}>
      <ImageThumbnail path={image.thumbPath} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="section">{title}</AppText>
        {hka && (
          <AppText>
            {joinDetails([measurement?.side && t(`sides.${measurement.side}`), `${hka.name} ${hka.text}`])}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails([
            t(`stages.${image.stage}`),
            image.takenAt && formatter.formatDate(image.takenAt),
            image.caption,
          ])}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="textMuted" />
    </Card>
  );
}

/** Asks which limb measurement to plan on, or leads the user to make one. */
export function SourceChooser({ candidates }: { candidates: SourceCandidates }): ReactElement {
  const { images, limbMeasurements, hkaMeasurements } = candidates;
  const caseId = candidates.caseRecord.id;
  const { t } = useTranslation("osteotomy");
  const navigation = useAppNavigation();
  const hasLimbs = limbMeasurements.length > 0;

  function renderLimbCards(image: CaseImage): ReactElement[] {
    return limbMeasurements
      .filter(({ imageId }) => imageId === image.id)
      .map((measurement) => (
        <CandidateCard
          key={measurement.id}
          title={t(measurement.role === "reference" ? "source.referenceLimb" : "source.ownLimb")}
          image={image}
          measurement={measurement}
          onPress={() => navigation.setParams({ measurementId: measurement.id })}
        />
      ));
  }

  function renderMeasureCards(image: CaseImage): ReactElement[] {
    const reusableMeasurements = hkaMeasurements.filter(({ imageId }) => imageId === image.id);
    return (reusableMeasurements.length > 0 ? reusableMeasurements : [undefined]).map((measurement) => (
      <CandidateCard
        key={measurement?.id ?? image.id}
        title={t(measurement ? "source.continueFromHka" : "source.measureLimb")}
        image={image}
        measurement={measurement}
        onPress={() =>
          navigation.replace("Workspace", {
            imageId: image.id,
            tool: "coronalLimb",
            measurementId: measurement?.id,
          })
        }
      />
    ));
  }

  if (images.length === 0) {
    return (
      <MessageState icon={ImagePlus} title={t("source.measureFirst")} message={t("source.addImageMessage")}>
        <Button
          label={t("source.addImage")}
          onPress={() => navigation.navigate("ImageImport", { caseId, stage: "preop" })}
        />
      </MessageState>
    );
  }
  return (
    <ScrollBody>
      <View style={styles.introduction}>
        <AppText role="heading" aria-level={2} variant="heading">
          {t(hasLimbs ? "source.choose" : "source.measureFirst")}
        </AppText>
        {!hasLimbs && <AppText color="textSecondary">{t("source.measureFirstMessage")}</AppText>}
      </View>
      {images.flatMap(hasLimbs ? renderLimbCards : renderMeasureCards)}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.field },
  text: { flex: 1, gap: spacing.xxs },
});
