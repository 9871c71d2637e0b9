import { MAX_PAIN, type FollowUp } from "../../../follow-ups/domain/follow-up";
import { buildUserTextBlocks, type ReportBlock, type ReportField, type ReportSection } from "../report";
import { getImageName, type ReportContext } from "../report-context";

function buildFollowUpBlocks(followUp: FollowUp, context: ReportContext): ReportBlock[] {
  const { date, intervalLabel, outcome, romDeg, pain, imageIds } = followUp;
  const t = context.i18n.getFixedT(null, "report");
  const imageNames = imageIds.map((imageId) => getImageName(imageId, context));
  const fields: ReportField[] = [];
  if (intervalLabel) fields.push({ label: t("followUps.interval"), value: intervalLabel, isUserText: true });
  if (romDeg !== null) fields.push({ label: t("followUps.rom"), value: `${romDeg}°` });
  if (pain !== null) fields.push({ label: t("followUps.pain"), value: `${pain}/${MAX_PAIN}` });
  return [
    { kind: "subheading", text: context.formatter.formatDate(date), details: imageNames.join(", ") },
    ...(fields.length === 0 ? [] : [{ kind: "fields", fields } as const]),
    ...buildUserTextBlocks(t("followUps.outcome"), outcome),
  ];
}

export function buildFollowUpSections(context: ReportContext): ReportSection[] {
  const blocks = context.contents.followUps.flatMap((followUp) => buildFollowUpBlocks(followUp, context));
  if (blocks.length === 0) return [];
  return [{ blocks: [{ kind: "heading", text: context.i18n.t("report:followUps.title") }, ...blocks] }];
}
