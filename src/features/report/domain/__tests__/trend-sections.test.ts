import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { createTestReportContext } from "../../../../../dev/testing/create-test-report-context";
import { buildTrendSections } from "../sections/trend-sections";

async function buildLimbBlocks(postopOverrides = {}) {
  const caseRecord = buildCase();
  const images = [
    buildImage(caseRecord, { pxPerMm: 2.5, takenAt: "2026-03-02" }),
    buildImage(caseRecord, { pxPerMm: 2.5, takenAt: "2026-06-01", stage: "postop", ...postopOverrides }),
  ];
  const measurements = images.map((image) => buildMeasurement(image));
  const contents = {
    caseRecord,
    images,
    measurements,
    findings: null,
    annotations: [],
    plans: [],
    followUps: [],
  };
  return buildTrendSections(await createTestReportContext(contents))[0].blocks;
}

test("a repeated limb measurement gets four charts", async () => {
  const figures = (await buildLimbBlocks()).flatMap((block) => block.figures ?? []);

  expect(figures.map(({ trend }) => trend.name)).toEqual(["HKA", "MPTA", "LDFA", "WBL"]);
});

test("the table includes the values without a chart", async () => {
  const { rows } = (await buildLimbBlocks()).find(({ kind }) => kind === "table");

  expect(rows.map(([nameCell]) => nameCell.text)).toContain("Limb length · Right");
});

test("lengths at detector scale add the scale warning once", async () => {
  const blocks = await buildLimbBlocks({ calibration: { source: "dicomDetector" } });

  expect(blocks.filter(({ kind }) => kind === "warning")).toHaveLength(1);
});
