import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldFrame } from "../../../components/field-frame";
import { SegmentedControl } from "../../../components/segmented-control";
import { STAGES, type Stage } from "../domain/case-image";

interface StageControlProps {
  stage: Stage;
  /** The number of images that get this stage. */
  imageCount: number;
  onChange: (stage: Stage) => void;
}

export function StageControl({ stage, imageCount, onChange }: StageControlProps): ReactElement {
  const { t } = useTranslation("images");
  const label = imageCount > 1 ? t("fields.sharedStage", { total: imageCount }) : t("fields.stage");
  const options = STAGES.map((value) => ({ value, label: t(`shortStages.${value}`) }));
  return (
    <FieldFrame label={label}>
      <SegmentedControl label={label} options={options} value={stage} onChange={onChange} />
    </FieldFrame>
  );
}
