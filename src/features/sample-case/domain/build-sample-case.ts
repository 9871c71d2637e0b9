import { addDays } from "date-fns/addDays";
import type { TFunction } from "i18next";
import { convertToCalendarDate } from "../../../core/i18n/calendar-date";
import { computePxPerMm } from "../../calibration/domain/calibration-scale";
import type { Case } from "../../cases/domain/case";
import type { Findings } from "../../cases/domain/findings";
import type { FollowUp } from "../../follow-ups/domain/follow-up";
import { getImagePaths, type CaseImage } from "../../images/domain/case-image";
import type { Calibration } from "../../images/domain/image-calibration";
import { recomputeMeasurement } from "../../measurement/domain/compute-measurement";
import { createDraft } from "../../measurement/domain/draft";
import type { Measurement } from "../../measurement/domain/measurement";
import type { OsteotomyPlan } from "../../osteotomy/domain/osteotomy-plan";
import { recomputePlan, type PlanDefinition } from "../../osteotomy/domain/recompute-plan";
import type { SampleManifest } from "./sample-manifest";
import generatedManifest from "./sample-manifest.generated.json";

const manifest: SampleManifest = generatedManifest;

/** Relative to today. The follow-ups are 6 weeks and 6 months after the procedure. */
const DAY_OFFSETS = { preop: -224, procedure: -189, postop: -147, firstFollowUp: -147, secondFollowUp: -5 };
const TARGET_WEIGHT_BEARING_LINE_PCT = 62.5;

interface SampleSource {
  t: TFunction<"sample">;
  currentTime: Date;
  createId(): Promise<string>;
}

interface SampleContext extends SampleSource {
  caseId: string;
  createdAt: string;
}

interface MeasuredImage {
  image: CaseImage;
  measurement: Measurement;
  files: { assetPath: string; storePath: string }[];
}

interface SampleCase {
  caseRecord: Case;
  measuredImages: MeasuredImage[];
  plan: OsteotomyPlan;
  findings: Findings;
  followUps: FollowUp[];
}

function getEventDate(event: keyof typeof DAY_OFFSETS, { currentTime }: SampleSource): string {
  return convertToCalendarDate(addDays(currentTime, DAY_OFFSETS[event]));
}

async function buildMeasuredImage(stage: "preop" | "postop", context: SampleContext): Promise<MeasuredImage> {
  const { t, createId, caseId, createdAt } = context;
  const radiograph = manifest[stage];
  const calibration: Calibration = {
    source: "ball",
    rimPoints: radiograph.ballRimPoints,
    diameterMm: radiograph.ballDiameterMm,
  };
  const imageId = await createId();
  const image: CaseImage = {
    id: imageId,
    caseId,
    stage,
    ...getImagePaths(imageId),
    widthPx: radiograph.widthPx,
    heightPx: radiograph.heightPx,
    pxPerMm: computePxPerMm(calibration),
    calibration,
    detectorPxPerMm: null,
    verticalOffsetDeg: 0,
    verticalLine: null,
    redactions: [],
    takenAt: getEventDate(stage, context),
    caption: t(`captions.${stage}`),
    createdAt,
  };
  const draft = createDraft("coronalLimb", {
    id: await createId(),
    createdAt,
    image,
    caseSide: "R",
    measurements: [],
  });
  const role = stage === "preop" ? "reference" : "own";
  return {
    image,
    measurement: recomputeMeasurement({ ...draft, points: radiograph.landmarks, role }, image),
    files: [
      { assetPath: radiograph.assetPath, storePath: image.filePath },
      { assetPath: radiograph.thumbnailAssetPath, storePath: image.thumbPath },
    ],
  };
}

async function buildPlan(
  { image, measurement }: MeasuredImage,
  context: SampleContext,
): Promise<OsteotomyPlan> {
  const definition: PlanDefinition = {
    id: await context.createId(),
    caseId: context.caseId,
    sourceMeasurementId: measurement.id,
    procedure: "HTO_open",
    ...manifest.cut,
    targetMode: "pct",
    targetValue: TARGET_WEIGHT_BEARING_LINE_PCT,
    options: {},
    createdAt: context.createdAt,
  };
  const plan = recomputePlan(definition, measurement, image);
  if (plan === null) throw new Error(`planOsteotomy rejects cut=${JSON.stringify(manifest.cut)}`);
  return plan;
}

async function buildFollowUp(
  event: "firstFollowUp" | "secondFollowUp",
  results: Pick<FollowUp, "romDeg" | "pain" | "imageIds">,
  context: SampleContext,
): Promise<FollowUp> {
  return {
    id: await context.createId(),
    caseId: context.caseId,
    date: getEventDate(event, context),
    intervalLabel: context.t(`${event}.interval`),
    outcome: context.t(`${event}.outcome`),
    ...results,
  };
}

/** Returns the records of a high tibial osteotomy, with every value computed from the manifest's landmarks. */
export async function buildSampleCase(source: SampleSource): Promise<SampleCase> {
  const { t } = source;
  const caseId = await source.createId();
  const createdAt = source.currentTime.toISOString();
  const context = { ...source, caseId, createdAt };
  const preop = await buildMeasuredImage("preop", context);
  const postop = await buildMeasuredImage("postop", context);
  return {
    caseRecord: {
      id: caseId,
      label: t("label"),
      initials: null,
      age: null,
      sex: "unknown",
      side: "R",
      region: "knee",
      diagnosis: t("diagnosis"),
      notes: t("notes"),
      status: "followUp",
      isSample: true,
      createdAt,
      updatedAt: createdAt,
    },
    measuredImages: [preop, postop],
    plan: await buildPlan(preop, context),
    findings: {
      caseId,
      procedureDate: getEventDate("procedure", context),
      text: t("findings"),
      implants: t("implants"),
    },
    followUps: [
      await buildFollowUp("firstFollowUp", { romDeg: 115, pain: 4, imageIds: [postop.image.id] }, context),
      await buildFollowUp("secondFollowUp", { romDeg: 135, pain: 1, imageIds: [] }, context),
    ],
  };
}
