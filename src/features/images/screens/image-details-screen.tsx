import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FormCard } from "../../../components/form/form-card";
import { FormDateField, FormTextField } from "../../../components/form/form-fields";
import { RecordForm } from "../../../components/form/record-form";
import { useFormField } from "../../../components/form/use-form-field";
import { QueryStateScreen } from "../../../components/query-state";
import { findDraft } from "../../../core/drafts/draft-repository";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import { useStorage } from "../../../core/storage/storage-context";
import type { ScreenProps } from "../../../navigation/routes";
import { ImageSummary } from "../components/image-summary";
import { ImageThumbnail } from "../components/image-thumbnail";
import { StageControl } from "../components/stage-control";
import { deleteImage, updateImage } from "../data/image-commands";
import { countImageDependents, getImage } from "../data/image-repository";
import type { Stage } from "../domain/case-image";
import { describeImageDeletion } from "../domain/describe-deletion";
import { imageDetailsSchema, parseImageDetails, validateImageDetails } from "../domain/image-details";

function StageField(): ReactElement {
  const { value, onChange } = useFormField<Stage>("stage");
  return <StageControl stage={value} imageCount={1} onChange={onChange} />;
}

export default function ImageDetailsScreen({ route }: ScreenProps<"ImageDetails">): ReactElement {
  const { imageId } = route.params;
  const { t } = useTranslation(["common", "images"]);
  const storage = useStorage();
  const draftScope = { id: `imageDetails:${imageId}`, caseId: null, imageId };
  const query = useDatabaseQuery(["imageDetails", imageId], async (database) => ({
    image: await getImage(database, imageId),
    dependentCounts: await countImageDependents(database, imageId),
    draftValues: await findDraft(database, draftScope.id, imageDetailsSchema),
  }));
  const title = t("images:details.title");

  if (query.data === undefined) return <QueryStateScreen query={query} title={title} />;
  const { image, dependentCounts, draftValues } = query.data;
  return (
    <RecordForm
      title={title}
      subtitle={t("images:pixelSize", { width: image.widthPx, height: image.heightPx })}
      saveLabel={t("actions.save")}
      savedValues={{ stage: image.stage, takenAt: image.takenAt, caption: image.caption ?? "" }}
      draftValues={draftValues}
      draftScope={draftScope}
      validateValues={(values) => validateImageDetails(values, t)}
      saveValues={(values) => updateImage(storage, imageId, parseImageDetails(values), draftScope.id)}
      deletion={{
        ...describeImageDeletion(dependentCounts, t),
        deleteRecord: () => deleteImage(storage, imageId),
      }}
    >
      <ImageThumbnail
        path={image.thumbPath}
        label={t("images:review.preview")}
        resizeMode="contain"
        style={styles.preview}
      />
      <FormCard>
        <StageField />
        <FormDateField name="takenAt" label={t("images:fields.takenAt")} />
        <FormTextField
          name="caption"
          label={t("images:fields.caption")}
          placeholder={t("images:fields.captionPlaceholder")}
          returnKeyType="done"
        />
      </FormCard>
      <ImageSummary image={image} />
    </RecordForm>
  );
}

const styles = StyleSheet.create({ preview: { height: 220 } });
