import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "../../../components/section";
import { DraftOptions } from "../../measurement/components/draft-options";
import { getTool } from "../../measurement/domain/tool-registry";
import { useDraftEditor } from "../hooks/use-draft-editor";
import { useDrafts } from "../hooks/use-workspace";

/** The options of every draft. Several curves are numbered in tap order. */
export function DraftOptionList(): ReactElement[] {
  const { t } = useTranslation("workspace");
  const drafts = useDrafts();
  const { changeDrafts } = useDraftEditor();
  const curves = drafts.filter(({ tool }) => getTool(tool).isSpinalCurve);

  return drafts.map((draft) => {
    const options = <DraftOptions key={draft.id} draft={draft} onChange={changeDrafts} />;
    if (curves.length < 2 || !curves.includes(draft)) return options;
    return (
      <Section key={draft.id} title={t("draft.curve", { number: curves.indexOf(draft) + 1 })}>
        {options}
      </Section>
    );
  });
}
