import fc from "fast-check";
import { createTestValueContext } from "../../../../../dev/testing/create-test-value-context";
import { expandRect } from "../../../../core/geometry/rect";
import { containsPoint, intersectsRect, listRectCorners } from "../../../canvas/domain/rect-queries";
import { layOutChart } from "../chart-layout";
import { buildCaseTrends } from "../trends";
import { buildCalibratedImage, buildHka, buildRecords, findings } from "./fixtures";

/** The chart in a card on a phone that is 320 points wide. */
const SIZE = { width: 262, height: 184 };
const TOLERANCE = 0.01;

let context;
beforeAll(async () => {
  context = await createTestValueContext();
});

/** Each reading is a day offset from the procedure, and an HKA. */
function layOutReadings(readings) {
  const images = readings.map(([dayOffset]) =>
    buildCalibratedImage(
      "followup",
      new Date(Date.parse(findings.procedureDate) + dayOffset * 86_400_000).toISOString().slice(0, 10),
    ),
  );
  const measurements = images.map((image, index) => buildHka(image, readings[index][1]));
  const { trends } = buildCaseTrends(buildRecords({ images, measurements, findings }), context);
  return layOutChart(trends[0], SIZE, context);
}

function assertForLayouts(checkLayout) {
  const reading = fc.tuple(
    fc.integer({ min: -400, max: 2000 }),
    fc.double({ min: -30, max: 30, noNaN: true }),
  );
  const readings = fc.uniqueArray(reading, {
    minLength: 2,
    maxLength: 20,
    selector: ([dayOffset]) => dayOffset,
  });
  fc.assert(
    fc.property(readings, (values) => checkLayout(layOutReadings(values))),
    { seed: 1 },
  );
}

test("horizontal distance is proportional to time", () => {
  const { markers, procedureX } = layOutReadings([
    [10, 1],
    [40, 2],
  ]);

  expect((markers[1].x - procedureX) / (markers[0].x - procedureX)).toBeCloseTo(4);
});

test("the band spans the reference range", () => {
  const { markers, band } = layOutReadings([
    [10, 3],
    [40, -3],
  ]);

  expect([band.y, band.y + band.height]).toEqual(markers.map(({ y }) => expect.closeTo(y)));
});

test("a correction from varus to valgus labels both values", () => {
  const { labels } = layOutReadings([
    [-35, -8.2],
    [42, 1.8],
  ]);

  expect(labels.filter(({ kind }) => kind === "value").map(({ text }) => text)).toEqual([
    "1.8° valgus",
    "8.2° varus",
  ]);
});

test("every marker is inside the plot", () => {
  assertForLayouts(({ markers, plot }) => {
    expect(markers.filter((marker) => !containsPoint(expandRect(plot, TOLERANCE), marker))).toEqual([]);
  });
});

test("every label is inside the chart", () => {
  const bounds = expandRect({ x: 0, y: 0, ...SIZE }, TOLERANCE);

  assertForLayouts(({ labels }) => {
    expect(labels.flatMap(listRectCorners).filter((corner) => !containsPoint(bounds, corner))).toEqual([]);
  });
});

test("no two labels overlap", () => {
  assertForLayouts(({ labels }) => {
    const overlapsOther = (label) =>
      labels.some((other) => other !== label && intersectsRect(expandRect(label, -TOLERANCE), other));

    expect(labels.filter(overlapsOther)).toEqual([]);
  });
});
