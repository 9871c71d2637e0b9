import fc from "fast-check";
import { buildPoints } from "../../../../../dev/seed/measurement-builders";
import { TOOL_COORDINATES } from "../../../../../dev/seed/tool-coordinates";
import { rotateVector } from "../../../../core/geometry/angle";
import { addVectors, scaleVector } from "../../../../core/geometry/point";
import { computeMeasurement, listConstructions } from "../compute-measurement";
import { TOOL_KEYS } from "../tool-keys";
import { getTool } from "../tool-registry";

const GRAVITY_TOOLS = [
  "jlca",
  "cobbAngle",
  "coronalBalance",
  "sagittalVerticalAxis",
  "pelvicParameters",
  "pelvicIncidence",
  "pelvicTilt",
  "sacralSlope",
  "thoracicKyphosis",
  "lumbarLordosis",
  "t1PelvicAngle",
  "bohlerAngle",
  "mearyAngle",
];
const UNDRAWN_ANGLES = ["arithmeticHka", "arithmeticJlo"];

const createRealArbitrary = (min, max) =>
  fc.noBias(fc.integer({ min: min * 1000, max: max * 1000 })).map((value) => value / 1000);
const offsetArbitrary = fc.record({ x: createRealArbitrary(-25, 25), y: createRealArbitrary(-25, 25) });
const angleArbitrary = createRealArbitrary(-180, 180);

function createInputArbitrary(tool) {
  const pointArbitraries = buildPoints(TOOL_COORDINATES[tool]).map((point) =>
    offsetArbitrary.map((offset) => ({ ...point, ...addVectors(point, offset) })),
  );
  return fc
    .tuple(...pointArbitraries)
    .map((points) => ({ tool, points, pxPerMm: 2.5, side: "R", anteriorDirection: "right" }));
}

function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 20270108, numRuns: 30 });
}

function transformPoints(input, transformPoint) {
  return { ...input, points: input.points.map((point) => ({ ...point, ...transformPoint(point) })) };
}

function expectSameValues(input, expectedInput) {
  const expectedEntries = Object.entries(computeMeasurement(expectedInput).values).map(([key, value]) => [
    key,
    expect.closeTo(value, 6),
  ]);
  expect(computeMeasurement(input).values).toEqual(Object.fromEntries(expectedEntries));
}

// The sign of coronal balance refers to the image, not to the patient.
test.each(TOOL_KEYS.filter((tool) => tool !== "coronalBalance"))(
  "%s is unchanged by mirroring the patient",
  (tool) => {
    assertProperty(createInputArbitrary(tool), (input) => {
      const mirroredInput = transformPoints(input, ({ x }) => ({ x: -x }));
      expectSameValues({ ...mirroredInput, side: "L", anteriorDirection: "left" }, input);
    });
  },
);

test.each(TOOL_KEYS)("%s is unchanged by scaling the image", (tool) => {
  assertProperty(createInputArbitrary(tool), createRealArbitrary(0.2, 5), (input, factor) => {
    const scaledInput = transformPoints(input, (point) => scaleVector(point, factor));
    expectSameValues({ ...scaledInput, pxPerMm: input.pxPerMm * factor }, input);
  });
});

test.each(TOOL_KEYS.filter((tool) => !GRAVITY_TOOLS.includes(tool)))(
  "%s is unchanged by rotating the image",
  (tool) => {
    assertProperty(createInputArbitrary(tool), angleArbitrary, (input, angleDeg) => {
      expectSameValues(
        transformPoints(input, (point) => rotateVector(point, angleDeg)),
        input,
      );
    });
  },
);

test.each(GRAVITY_TOOLS)("%s is unchanged by a rotation that verticalOffsetDeg records", (tool) => {
  assertProperty(createInputArbitrary(tool), angleArbitrary, (input, verticalOffsetDeg) => {
    const rotatedInput = transformPoints(input, (point) => rotateVector(point, verticalOffsetDeg));
    expectSameValues({ ...rotatedInput, verticalOffsetDeg }, input);
  });
});

test.each(TOOL_KEYS.filter((tool) => "shaftProximal" in TOOL_COORDINATES[tool]))(
  "%s ignores the tap order of the shaft points",
  (tool) => {
    const { shaftProximal, shaftDistal } = TOOL_COORDINATES[tool];
    const swappedPoints = buildPoints({
      ...TOOL_COORDINATES[tool],
      shaftProximal: shaftDistal,
      shaftDistal: shaftProximal,
    });

    expectSameValues(
      { tool, points: swappedPoints, pxPerMm: 1 },
      { tool, points: buildPoints(TOOL_COORDINATES[tool]), pxPerMm: 1 },
    );
  },
);

const drawnAngles = TOOL_KEYS.flatMap((tool) =>
  getTool(tool)
    .values.filter(({ key, unit }) => unit === "deg" && !UNDRAWN_ANGLES.includes(key))
    .map(({ key }) => [tool, key]),
);

test.each(drawnAngles)("%s draws one arc that sweeps its %s", (tool, valueKey) => {
  assertProperty(createInputArbitrary(tool), (input) => {
    const { shapes } = listConstructions(input).find(({ definition }) => definition.key === valueKey);
    const sweeps = shapes.filter(({ kind }) => kind === "arc").map(({ sweepDeg }) => Math.abs(sweepDeg));
    expect(sweeps).toEqual([expect.closeTo(Math.abs(computeMeasurement(input).values[valueKey]), 6)]);
  });
});

test.each(TOOL_KEYS)(
  "%s yields only finite numbers from collinear, parallel and coincident points",
  (tool) => {
    const gridCoordinate = fc.constantFrom(0, 10, 20);
    const pointArbitraries = Object.keys(TOOL_COORDINATES[tool]).map((key) =>
      fc.record({ key: fc.constant(key), x: gridCoordinate, y: gridCoordinate }),
    );
    const property = fc.property(fc.tuple(...pointArbitraries), (points) => {
      const constructions = listConstructions({
        tool,
        points,
        pxPerMm: null,
        side: "R",
        anteriorDirection: "right",
      });
      // JSON prints NaN and Infinity as null.
      expect(JSON.stringify(constructions)).not.toContain("null");
    });
    fc.assert(property, { seed: 20270108, numRuns: 300 });
  },
);
