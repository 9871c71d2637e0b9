import Columns from "lucide-react-native/icons/columns-2";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { PagedItems } from "../../../components/paged-items";
import { Section } from "../../../components/section";
import { getColumnsWidth, TileGrid } from "../../../components/tile-grid";
import { joinDetails } from "../../../core/i18n/join-details";
import { useAppNavigation } from "../../../navigation/routes";
import { spacing } from "../../../theme/tokens";
import { STAGES, type CaseImage, type Stage } from "../../images/domain/case-image";
import type { CaseContents } from "../../report/domain/case-contents";
import { sortByImport } from "../domain/case-records";
import { EmptySection } from "./empty-section";
import { ImageTile } from "./image-tile";

const INITIAL_ROW_COUNT = 2;
/** The thumbnail of a long-leg film is narrower than its tile. A few stored images are cheap enough to decode. */
const MAX_FULL_RESOLUTION_COUNT = 3;

interface StageImagesProps {
  stage: Stage;
  /** Those of every stage. */
  images: readonly CaseImage[];
}

/** Spans only the columns that its images fill, so that small stages share a row. */
function StageImages({ stage, images }: StageImagesProps): ReactElement | null {
  const { t } = useTranslation();
  const stageImages = images.filter((image) => image.stage === stage);
  if (stageImages.length === 0) return null;
  // A pair of images fills its row.
  const columnCount = images.length === 2 ? 2 : 3;
  const columnSpan = Math.min(stageImages.length, columnCount);
  return (
    <View style={[styles.stage, { width: getColumnsWidth(columnSpan, columnCount) }]}>
      <AppText role="heading" aria-level={3} variant="label" color="textMuted">
        {joinDetails([t(`stages.${stage}`), stageImages.length > 1 ? String(stageImages.length) : null])}
      </AppText>
      <PagedItems items={sortByImport(stageImages)} initialCount={columnCount * INITIAL_ROW_COUNT}>
        {(visibleImages) => (
          <TileGrid columnCount={columnSpan}>
            {visibleImages.map((image) => (
              <ImageTile
                key={image.id}
                image={image}
                position={stageImages.indexOf(image) + 1}
                isFullResolution={images.length <= MAX_FULL_RESOLUTION_COUNT}
              />
            ))}
          </TileGrid>
        )}
      </PagedItems>
    </View>
  );
}

export function ImagesSection({ contents }: { contents: CaseContents }): ReactElement {
  const { t } = useTranslation("caseDetail");
  const navigation = useAppNavigation();
  const { images } = contents;
  const caseId = contents.caseRecord.id;
  const openImport = (): void => navigation.navigate("ImageImport", { caseId });
  return (
    <Section
      title={t("images.title")}
      action={<Button variant="link" icon={Plus} label={t("images.add")} onPress={openImport} />}
    >
      {images.length === 0 ? (
        <EmptySection icon={ImagePlus} message={t("images.empty")} onPress={openImport} />
      ) : (
        <View style={styles.stages}>
          {STAGES.map((stage) => (
            <StageImages key={stage} stage={stage} images={images} />
          ))}
        </View>
      )}
      {images.length >= 2 && (
        <Button
          variant="link"
          icon={Columns}
          label={t("images.compare")}
          onPress={() => navigation.navigate("ImageComparison", { caseId })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md, marginHorizontal: -spacing.xs },
  stage: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
