import { computeMeasurement } from "../../../domain/compute-measurement";
import { listRequiredLandmarks } from "../../../domain/landmarks";
import { getRangeStatus, resolveRange } from "../../../domain/reference-range";
import { TOOL_KEYS, type ToolKey } from "../../../domain/tool-keys";
import { getTool } from "../../../domain/tool-registry";
import { isInsideFrame, selectFrame } from "../drawing";
import { DRAWINGS } from "../drawing-registry";

/** A normal value of these tools is too small to see, so their drawings show a deformity. */
const DEFORMITIES: Partial<Record<ToolKey, string[]>> = {
  hka: ["hka below"],
  sagittalKneeAngle: ["sagittalKneeAngle above"],
  cobbAngle: ["cobbAngle above"],
  coronalBalance: ["coronalBalance above"],
  halluxValgus: ["halluxValgusAngle above"],
};

function listAbnormalValues(toolKey: ToolKey) {
  const tool = getTool(toolKey);
  const points = listRequiredLandmarks(tool).map((key) => ({ key, ...DRAWINGS[toolKey].landmarks[key]! }));
  const result = computeMeasurement({
    tool: toolKey,
    points,
    side: "R",
    anteriorDirection: "right",
    pxPerMm: 1,
  });
  if (!result.ok) return [result.reason];
  return tool.values.flatMap(({ key, reference }) => {
    const range = reference && resolveRange(reference, { age: null, pelvicIncidence: null });
    const status = range ? getRangeStatus(result.values[key]!, range) : "within";
    return status === "within" ? [] : [`${key} ${status}`];
  });
}

test.each(TOOL_KEYS)("the drawing of %s has every landmark of the tool", (toolKey) => {
  const missingLandmarks = getTool(toolKey).landmarks.filter((key) => !DRAWINGS[toolKey].landmarks[key]);
  expect(missingLandmarks).toEqual([]);
});

test.each(TOOL_KEYS)("%s measures its own drawing as normal, or as the intended deformity", (toolKey) => {
  expect(listAbnormalValues(toolKey)).toEqual(DEFORMITIES[toolKey] ?? []);
});

test.each(TOOL_KEYS.filter((toolKey) => getTool(toolKey).anteriorPair))(
  "the drawing of %s has its anterior landmark on the right",
  (toolKey) => {
    const [posteriorKey, anteriorKey] = getTool(toolKey).anteriorPair!;
    const { landmarks } = DRAWINGS[toolKey];
    expect(landmarks[anteriorKey]!.x).toBeGreaterThan(landmarks[posteriorKey]!.x);
  },
);

test.each(Object.entries(DRAWINGS))(
  "each prompt of %s shows its landmark clear of the edge",
  (_key, drawing) => {
    const clippedLandmarks = Object.entries(drawing.landmarks).filter(([, point]) => {
      const frame = selectFrame(drawing, point);
      return !isInsideFrame(point, { ...frame, size: 0.8 * frame.size });
    });
    expect(clippedLandmarks).toEqual([]);
  },
);
