import { buildPoints } from "../../../../../dev/seed/measurement-builders";
import { TOOL_COORDINATES } from "../../../../../dev/seed/tool-coordinates";
import { rotateVector } from "../../../../core/geometry/angle";
import { computeMeasurement } from "../compute-measurement";

function measureCoordinates(tool, coordinates, input = {}) {
  return computeMeasurement({ tool, points: buildPoints(coordinates), pxPerMm: 1, ...input });
}

/** Returns the position `distance` from `[x, y]` at `angleDeg` clockwise from image right. */
function getPolarPosition([x, y], angleDeg, distance) {
  const offset = rotateVector({ x: distance, y: 0 }, angleDeg);
  return [x + offset.x, y + offset.y];
}

const ORIGIN = [0, 0];

describe("inputs", () => {
  const limb = { hipCenter: [0, 0], kneeCenter: [0, 1000], ankleCenter: [50, 2000] };

  test("reads an ankle toward image right as varus in a right leg", () => {
    expect(measureCoordinates("hka", limb, { side: "R" }).values.hka).toBeCloseTo(-2.86, 2);
  });

  test("reads the same points as valgus on a mirrored image", () => {
    expect(
      measureCoordinates("hka", limb, { side: "R", options: { isMirrored: true } }).values.hka,
    ).toBeCloseTo(2.86, 2);
  });

  test("rejects hka without a side", () => {
    expect(measureCoordinates("hka", limb)).toEqual({ ok: false, reason: "missingSide" });
  });

  test("rejects sagittalKneeAngle without an anterior direction", () => {
    expect(measureCoordinates("sagittalKneeAngle", limb)).toEqual({
      ok: false,
      reason: "missingAnteriorDirection",
    });
  });

  test("rejects an incomplete set of landmarks", () => {
    expect(measureCoordinates("coronalLimb", limb)).toEqual({ ok: false, reason: "missingLandmarks" });
  });

  test("takes the medial side of coronalLimb from its landmarks", () => {
    expect(
      measureCoordinates("coronalLimb", TOOL_COORDINATES.coronalLimb, { side: "L" }).values.hka,
    ).toBeCloseTo(-9.2, 1);
  });

  test("returns lengths in pixels when pxPerMm is null", () => {
    expect(
      measureCoordinates("lineLength", { start: ORIGIN, end: [120, 160] }, { pxPerMm: null }).values
        .lineLength,
    ).toBe(200);
  });

  test("puts the hip axis midway between two femoral heads", () => {
    const pelvis = {
      s1Posterior: [-40, -30],
      s1Anterior: [40, 30],
      femoralHeadCenter: [80, 90],
      secondFemoralHeadCenter: [120, 110],
    };
    expect(measureCoordinates("pelvicTilt", pelvis).values.pelvicTilt).toBeCloseTo(45);
  });

  test("corrects the 24 mm that 3° of tilt adds to the SVA of a 460 mm spine", () => {
    const spine = { c7Center: getPolarPosition(ORIGIN, -87, 460), s1Posterior: ORIGIN };
    const { values } = measureCoordinates("sagittalVerticalAxis", spine, {
      anteriorDirection: "right",
      verticalOffsetDeg: 3,
    });
    expect(values.sagittalVerticalAxis).toBeCloseTo(0);
  });
});

test("mearyAngle is unchanged when both axes are tapped from the toe", () => {
  const foot = TOOL_COORDINATES.mearyAngle;
  const reversedFoot = {
    talusProximal: foot.talusDistal,
    talusDistal: foot.talusProximal,
    metatarsalProximal: foot.metatarsalDistal,
    metatarsalDistal: foot.metatarsalProximal,
  };
  expect(measureCoordinates("mearyAngle", reversedFoot)).toEqual(measureCoordinates("mearyAngle", foot));
});

describe("cobbAngle", () => {
  const createEndplate = (start, tiltDeg, slide = 0) => [
    getPolarPosition(start, tiltDeg, slide),
    getPolarPosition(start, tiltDeg, slide + 100),
  ];
  const measureCobb = (
    [upperEndplateStart, upperEndplateEnd],
    [lowerEndplateStart, lowerEndplateEnd],
    options = {},
  ) =>
    measureCoordinates(
      "cobbAngle",
      { upperEndplateStart, upperEndplateEnd, lowerEndplateStart, lowerEndplateEnd },
      { options },
    ).values.cobbAngle;
  const level = createEndplate(ORIGIN, 0);
  const tilted = createEndplate([0, 400], 35);

  test("reads 35 for all eight orders of endpoints and lines", () => {
    const listDirections = ([start, end]) => [
      [start, end],
      [end, start],
    ];
    const angles = listDirections(level).flatMap((first) =>
      listDirections(tilted).flatMap((second) => [measureCobb(first, second), measureCobb(second, first)]),
    );
    expect(angles).toEqual(Array(8).fill(expect.closeTo(35)));
  });

  test.each([-2000, -300, 300, 2000])(
    "reads 35 after either segment slides %d px along its line",
    (slide) => {
      expect(measureCobb(createEndplate(ORIGIN, 0, slide), tilted)).toBeCloseTo(35);
      expect(measureCobb(level, createEndplate([0, 400], 35, slide))).toBeCloseTo(35);
    },
  );

  test("reads 110 for endplates tilted by 55 and −55", () => {
    expect(measureCobb(createEndplate(ORIGIN, 55), createEndplate([0, 600], -55))).toBeCloseTo(110);
  });

  test("reads 30 on a film on its side", () => {
    expect(measureCobb(createEndplate(ORIGIN, 75), createEndplate([600, 0], 105))).toBeCloseTo(30);
  });

  test("reads the supplement on request", () => {
    expect(measureCobb(level, tilted, { usesSupplement: true })).toBeCloseTo(145);
  });
});

describe("tools without vectors", () => {
  test.each([82, 97])("lpfa reads %d", (angleDeg) => {
    const femur = {
      hipCenter: ORIGIN,
      trochanterTip: getPolarPosition(ORIGIN, 90 + angleDeg, 50),
      kneeCenter: [0, 430],
    };
    expect(measureCoordinates("lpfa", femur).values.lpfa).toBeCloseTo(angleDeg);
  });

  test.each([80, 96])("ldta reads %d", (angleDeg) => {
    const tibia = {
      kneeCenter: [0, -360],
      plafondMedial: getPolarPosition(ORIGIN, -90 - angleDeg, -15),
      plafondLateral: getPolarPosition(ORIGIN, -90 - angleDeg, 15),
    };
    expect(measureCoordinates("ldta", tibia).values.ldta).toBeCloseTo(angleDeg);
  });

  test("insallSalvati reads 1.25 for a 50 mm tendon and a 40 mm patella", () => {
    const knee = { patellaSuperior: ORIGIN, patellaInferior: [0, 40], tibialTuberosity: [-14, 88] };
    expect(measureCoordinates("insallSalvati", knee).values.insallSalvati).toBeCloseTo(1.25);
  });

  test("catonDeschamps reads 0.5 for a 30 mm joint surface 15 mm from the tibia", () => {
    const knee = { articularSuperior: ORIGIN, articularInferior: [0, 30], plateauAnterior: [-9, 42] };
    expect(measureCoordinates("catonDeschamps", knee).values.catonDeschamps).toBeCloseTo(0.5);
  });

  test.each([
    [8, 28],
    [-25, -5],
  ])("t1PelvicAngle adds a trunk inclination of %d to a pelvic tilt of 20", (inclinationDeg, expected) => {
    const sacralCenter = getPolarPosition(ORIGIN, -110, 100);
    const spine = {
      t1Center: getPolarPosition(ORIGIN, inclinationDeg - 90, 550),
      s1Posterior: getPolarPosition(sacralCenter, 35, -18),
      s1Anterior: getPolarPosition(sacralCenter, 35, 18),
      femoralHeadCenter: ORIGIN,
    };
    expect(measureCoordinates("t1PelvicAngle", spine).values.t1PelvicAngle).toBeCloseTo(expected);
  });

  test.each([3, -2])("ulnarVariance reads %d mm along the shaft", (varianceMm) => {
    const wrist = {
      shaftProximal: [0, 800],
      shaftDistal: [0, 400],
      ulnarCorner: [100, 0],
      ulnarHead: [180, -10 * varianceMm],
    };
    expect(measureCoordinates("ulnarVariance", wrist, { pxPerMm: 10 }).values.ulnarVariance).toBeCloseTo(
      varianceMm,
    );
  });

  test.each([32, -10])("lateralCenterEdgeAngle reads %d", (angleDeg) => {
    const pelvis = {
      contralateralHeadCenter: [180, 0],
      femoralHeadCenter: ORIGIN,
      acetabularEdge: getPolarPosition(ORIGIN, -90 - angleDeg, 30),
    };
    expect(measureCoordinates("lateralCenterEdgeAngle", pelvis).values.lateralCenterEdgeAngle).toBeCloseTo(
      angleDeg,
    );
  });

  test.each([
    [-15, 0],
    [-28, 40],
    [-50, 100],
  ])("migrationPercentage of a 20 px head whose lateral edge is at %d reads %d", (lateralX, expected) => {
    const pelvis = {
      contralateralTriradiate: [80, 0],
      triradiate: ORIGIN,
      acetabularEdge: [-20, -8],
      headMedial: [lateralX + 20, 12],
      headLateral: [lateralX, 7],
    };
    expect(measureCoordinates("migrationPercentage", pelvis).values.migrationPercentage).toBeCloseTo(
      expected,
    );
  });

  test.each([30, -12])("halluxValgus reads %d with an intermetatarsal angle of 14", (angleDeg) => {
    const foot = {
      phalanxProximal: getPolarPosition(ORIGIN, -90 - angleDeg, 8),
      phalanxDistal: getPolarPosition(ORIGIN, -90 - angleDeg, 25),
      metatarsalProximal: [0, 50],
      metatarsalDistal: [0, 15],
      secondMetatarsalProximal: [-14, 50],
      secondMetatarsalDistal: getPolarPosition([-14, 50], -104, 40),
    };
    expect(measureCoordinates("halluxValgus", foot).values).toEqual({
      halluxValgusAngle: expect.closeTo(angleDeg),
      intermetatarsalAngle: expect.closeTo(14),
    });
  });
});
