import { buildCaseWithText, USER_TEXT_COUNT } from "../../../../../dev/seed/export-builders";
import { buildMeasurement, buildPoints } from "../../../../../dev/seed/measurement-builders";
import { buildDoubleLevelPlan } from "../../../../../dev/seed/plan-builders";
import { createTestReportContext } from "../../../../../dev/testing/create-test-report-context";
import { TOOL_KEYS } from "../../../measurement/domain/tool-keys";
import { buildReport } from "../build-report";
import type { CaseContents } from "../case-contents";
import { buildReportHtml } from "../html/build-report-html";
import { listFigures } from "../report";
import { buildAnnotatedScene } from "../scenes";

async function renderReport(contents: CaseContents, settings = {}) {
  const context = await createTestReportContext(contents, settings);
  const report = buildReport(context);
  const figures = listFigures(report);
  const html = buildReportHtml(report, new Map(figures.map((figure) => [figure, "temporary/figure.jpg"])));
  const shapes = contents.images.flatMap((image) => buildAnnotatedScene(image, context).shapes ?? []);
  return {
    html,
    figures,
    text: html.slice(html.indexOf("<body>")).replace(/(<[^>]+>)+/g, "|"),
    drawnTexts: shapes.flatMap((shape) => ("text" in shape ? shape.text : [])),
  };
}

/** A case without a plan, whose only measurement has `overrides`. */
function buildMeasuredCase(overrides, imageOverrides = {}) {
  const contents = buildCaseWithText("Knee", imageOverrides);
  return {
    ...contents,
    measurements: [buildMeasurement(contents.images[0], overrides)],
    annotations: [],
    plans: [],
  };
}

describe("patient data", () => {
  test("prints the initials and the age when Anonymise is off", async () => {
    const { text } = await renderReport(buildCaseWithText("Knee"), { isAnonymized: false });
    expect(text).toContain("|Initials|QZ|Age|54|Sex|Female|");
  });

  test("prints neither when Anonymise is on", async () => {
    expect((await renderReport(buildCaseWithText("QZ 54F"))).text).not.toMatch(/QZ|54F|\|54\|/);
  });

  test("anonymizes text that is drawn on an image", async () => {
    expect((await renderReport(buildCaseWithText("QZ knee"))).drawnTexts).toContain("[…] knee");
  });

  test("masks hidden areas in every figure", async () => {
    const redactions = [{ x: 10, y: 10, width: 50, height: 20 }];
    const { figures } = await renderReport(buildCaseWithText("Knee", { redactions }));
    expect(figures.map(({ scene }) => scene.masks)).toEqual(
      Array(5).fill([{ x: 8, y: 8, width: 54, height: 24 }]),
    );
  });

  test("does not judge an anonymized child by adult ranges", async () => {
    const contents = buildMeasuredCase({});
    contents.caseRecord.age = 3;
    expect((await renderReport(contents)).text).not.toContain("85–90°");
  });

  test("prints the findings", async () => {
    const { text } = await renderReport(buildCaseWithText("Plate"));
    expect(text).toContain("|Procedure date|2 Nov 2026|Findings|Plate|Implants|Plate|");
  });

  test("prints a follow-up, including a pain score of 0", async () => {
    const { text } = await renderReport(buildCaseWithText("Well"));
    expect(text).toContain("|14 Dec 2026|Interval|Well|Range of motion|120°|Pain|0/10|Outcome|Well|");
  });
});

describe("measurements", () => {
  test("prints a value with its unit, range and status", async () => {
    const { text } = await renderReport(buildMeasuredCase({ tool: "mpta", values: { mpta: 83.5 } }));
    expect(text).toContain("(MPTA)|83.5°|85–90°|below 85|");
  });

  test("prints derived findings", async () => {
    expect((await renderReport(buildMeasuredCase({}))).text).toContain("CPAK");
  });

  test("prints the source of the scale", async () => {
    expect((await renderReport(buildMeasuredCase({}))).text).toContain("Calibrated on a 100 mm line");
  });

  test.each([
    { language: "en", precision: 0, hka: -2.86, expected: "3° varus" },
    { language: "en", precision: 1, hka: -2.86, expected: "2.9° varus" },
    { language: "en", precision: 1, hka: -0.04, expected: "0.0°" },
    { language: "fr", precision: 1, hka: -0.04, expected: "0,0°" },
  ])("the table and the image both read $expected", async ({ hka, expected, ...settings }) => {
    const { text, drawnTexts } = await renderReport(
      buildMeasuredCase({ tool: "hka", values: { hka } }),
      settings,
    );
    expect(text).toContain(`|${expected}|`);
    expect(drawnTexts).toEqual([`HKA ${expected}`]);
  });

  test("an uncalibrated length reads px in the table and on the image", async () => {
    const points = buildPoints({ start: [0, 0], end: [200, 0] });
    const { text, drawnTexts } = await renderReport(
      buildMeasuredCase({ tool: "lineLength", points }, { pxPerMm: null }),
    );
    expect(text).toContain("|200 px uncalibrated|");
    expect(drawnTexts).toEqual([expect.stringContaining("200 px uncalibrated")]);
  });

  test.each(["en", "fr", "de", "es"])(
    "prints every tool without a missing value or string in %s",
    async (language) => {
      const contents = buildCaseWithText("Knee", { pxPerMm: null });
      contents.measurements.push(...TOOL_KEYS.map((tool) => buildMeasurement(contents.images[0], { tool })));
      expect((await renderReport(contents, { language })).text).not.toMatch(
        /NaN|undefined|null|[a-z]\.[a-z]{3}/,
      );
    },
  );

  test("neither lists nor draws a practice attempt", async () => {
    const { text, drawnTexts } = await renderReport(buildMeasuredCase({ role: "practice" }));
    expect(text).toContain("No measurements");
    expect(drawnTexts).toEqual([]);
  });

  test("lists a hidden measurement without drawing it", async () => {
    const { text, drawnTexts } = await renderReport(buildMeasuredCase({ isHidden: true }));
    expect(text).toContain("(HKA)");
    expect(drawnTexts).toEqual([]);
  });
});

describe("theater page", () => {
  test("names the measured side of a bilateral case", async () => {
    const contents = buildCaseWithText("Knee");
    contents.caseRecord.side = "bilateral";
    expect((await renderReport(contents)).text).toContain("|RIGHT KNEE|Medial opening HTO|");
  });

  test("prints the stored angle and wedge of each level", async () => {
    const contents = buildCaseWithText("Knee");
    const plan = buildDoubleLevelPlan(contents.measurements[0], contents.images[0]);
    const { text } = await renderReport({ ...contents, plans: [plan] });
    const femur = plan.femoralLevel;
    expect(text).toContain(
      `DFO|${femur.correctionDeg.toFixed(1)}°|Lateral closing wedge|${femur.wedgeMm.toFixed(1)} mm|`,
    );
    expect(text).toContain(
      `HTO|${plan.correctionDeg.toFixed(1)}°|Medial opening wedge|${plan.wedgeMm.toFixed(1)} mm|`,
    );
  });

  test("states the formula and that saw kerf is excluded", async () => {
    expect((await renderReport(buildCaseWithText("Knee"))).text).toMatch(
      /cut length × tan.*kerf is excluded/,
    );
  });

  test("prints no wedge size for an uncalibrated image", async () => {
    const { text } = await renderReport(buildCaseWithText("Knee", { pxPerMm: null }));
    expect(text).toMatch(/\|Medial opening wedge\|calibrate to get wedge size\|/i);
  });

  test("prints a warning in place of a plan that the planner rejects", async () => {
    const contents = buildCaseWithText("Knee");
    contents.plans[0].cutEnd = contents.plans[0].hinge;
    expect((await renderReport(contents)).text).toContain("no values are shown");
  });
});

describe("HTML", () => {
  test("escapes markup in every text field", async () => {
    const { html } = await renderReport({ ...buildCaseWithText("<script>"), plans: [] });
    expect(html).not.toContain("<script>");
    expect(html.match(/&lt;script&gt;/g)).toHaveLength(USER_TEXT_COUNT);
  });

  test("does not let text refer to a stored file", async () => {
    const { html } = await renderReport(buildCaseWithText('data-store-path="images/other.jpg"'));
    expect(html).not.toContain('"images/other.jpg"');
  });

  test("has a title without patient text", async () => {
    const { html } = await renderReport(buildCaseWithText("QZ"), { isAnonymized: false });
    expect(html).toContain("<title>Case report</title>");
  });

  test.each([
    ["forbids scripts and network access", "default-src 'none'; img-src data:; style-src 'unsafe-inline'"],
    ["sets page margins, because Android ignores padding", "size: A4; margin: 40pt"],
    ["prints backgrounds on iOS", "print-color-adjust: exact"],
    ["starts a plan with an explicit page break", '<section class="new-page"><header'],
  ])("%s", async (_name, expected) => {
    expect((await renderReport(buildCaseWithText("Knee"))).html).toContain(expected);
  });

  test("uses nothing that a phone's PDF converter fails on", async () => {
    expect((await renderReport(buildCaseWithText("Knee"))).html).not.toMatch(
      /<svg|\dvh|position:|@font-face/,
    );
  });
});
