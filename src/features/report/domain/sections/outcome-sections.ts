import { joinDetails } from "../../../../core/i18n/join-details";
import {
  listPlanOutcomes,
  OUTCOME_COLUMNS,
  type PlanOutcome,
} from "../../../comparison/domain/plan-outcomes";
import type { ReportBlock, ReportSection } from "../report";
import type { ReportContext } from "../report-context";
import { buildNameCell, buildValueCell } from "./value-cells";

const VALUE_WIDTH_PCT = 15;

function buildOutcomeBlocks(
  outcome: PlanOutcome,
  { contents: { plans }, i18n }: ReportContext,
): ReportBlock[] {
  const planName = i18n.t("report:plan.title", {
    number: plans.indexOf(outcome.plan) + 1,
    planCount: plans.length,
  });
  const columns = [
    { title: i18n.t("osteotomy:alignment"), widthPct: 100 - OUTCOME_COLUMNS.length * VALUE_WIDTH_PCT },
    ...OUTCOME_COLUMNS.map((column) => ({
      title: i18n.t(`comparison:outcome.columns.${column}`),
      widthPct: VALUE_WIDTH_PCT,
    })),
  ];
  const rows = outcome.rows.map(({ values, difference }) => [
    buildNameCell(values[0]),
    ...values.map(buildValueCell),
    { text: difference, isStrong: true },
  ]);
  return [
    { kind: "subheading", text: outcome.title, details: joinDetails([planName, outcome.target]) },
    { kind: "table", columns, rows },
    { kind: "note", text: outcome.note },
  ];
}

export function buildOutcomeSections(context: ReportContext): ReportSection[] {
  const outcomes = listPlanOutcomes(context.contents, { ...context, age: context.rangeAge });
  if (outcomes.length === 0) return [];
  const heading: ReportBlock = { kind: "heading", text: context.i18n.t("comparison:outcome.title") };
  return [{ blocks: [heading, ...outcomes.flatMap((outcome) => buildOutcomeBlocks(outcome, context))] }];
}
