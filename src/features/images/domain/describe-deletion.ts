import type { TFunction } from "i18next";

const DEPENDENT_KINDS = ["measurements", "plans", "annotations"] as const;

/** The records that are deleted with an image. */
export type ImageDependentCounts = Record<(typeof DEPENDENT_KINDS)[number], number>;

/** Returns the question that says what goes with an image. */
export function describeImageDeletion(
  counts: ImageDependentCounts,
  t: TFunction,
): { title: string; message: string; confirmLabel: string } {
  const dependentLines = DEPENDENT_KINDS.filter((kind) => counts[kind] > 0).map(
    (kind) => `• ${t(`deletion.records.${kind}`, { ns: "cases", count: counts[kind] })}`,
  );
  const messageKey = dependentLines.length > 0 ? "deletion.messageWithDependents" : "deletion.message";
  return {
    title: t("deletion.title", { ns: "images" }),
    message: [t(messageKey, { ns: "images" }), ...dependentLines].join("\n"),
    confirmLabel: t("deletion.confirm", { ns: "images" }),
  };
}
