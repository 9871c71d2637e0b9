import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldFrame } from "../../../components/field-frame";
import { SegmentedControl } from "../../../components/segmented-control";
import type { Stage } from "../domain/case-image";
import { listStageOptions } from "../domain/image-details";

interface StageControlProps {
  stage: Stage;
  /** The number of images that get this stage. */
  imageCount: number;
  onChange: (stage: Stage) => void;
}

export function StageControl({ stage, imageCount, onChange }: StageControlProps): ReactElement {
  const { t } = useTranslation(["common", "images"]);
  const label =
    imageCount > 1 ? t("images:fields.sharedStage", { total: imageCount }) : t("images:fields.stage");
  return (
    <FieldFrame label={label}>
      <SegmentedControl label={label} options={listStageOptions(t)} value={stage} onChange={onChange} />
    </FieldFrame>
  );
}
