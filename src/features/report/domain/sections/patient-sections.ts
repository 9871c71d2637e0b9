import { buildUserTextBlocks, type ReportBlock, type ReportSection } from "../report";
import type { ReportContext } from "../report-context";
import { buildMasthead } from "./masthead";

export function buildPatientSections(context: ReportContext): ReportSection[] {
  const { i18n } = context;
  const { label, initials, age, sex, side, region, status, diagnosis, notes } = context.contents.caseRecord;
  const t = i18n.getFixedT(null, "cases");
  const fields = [
    { label: t("fields.initials"), value: initials ?? "" },
    { label: t("fields.age"), value: String(age ?? "") },
    { label: t("fields.sex"), value: t(`sexes.${sex}`) },
    { label: t("fields.side"), value: i18n.t(`sides.${side}`) },
    { label: t("fields.region"), value: t(`regions.${region}`) },
    { label: t("fields.status"), value: t(`statuses.${status}`) },
  ];
  const blocks: ReportBlock[] = [
    buildMasthead(i18n.t("report:title"), context),
    { kind: "title", userText: label },
    { kind: "fields", fields: fields.filter(({ value }) => value !== "") },
    ...buildUserTextBlocks(t("fields.diagnosis"), diagnosis),
    ...buildUserTextBlocks(t("fields.notes"), notes),
  ];
  return [{ blocks }];
}
