import { createPlacement, getNextKey, movePoint, placeNextPoint, removePoint } from "../placement";

const KEYS = ["hip", "knee"];
const HIP = { key: "hip", x: 1, y: 2 };
const KNEE = { key: "knee", x: 3, y: 4 };
const COMPLETE = createPlacement([HIP, KNEE]);

test("a placed point takes the next key and becomes selected", () => {
  const placement = placeNextPoint(createPlacement([HIP]), KEYS, { x: 3, y: 4 });
  expect(placement).toMatchObject({ points: [HIP, KNEE], selectedKey: "knee" });
});

test("a complete placement ignores a further point", () => {
  expect(placeNextPoint(COMPLETE, KEYS, { x: 9, y: 9 })).toBe(COMPLETE);
});

test("a removed point is the next to place", () => {
  expect(getNextKey(removePoint(COMPLETE, "hip"), KEYS)).toBe("hip");
});

test("moving a point leaves the others unchanged", () => {
  expect(movePoint(COMPLETE, "hip", { x: 7, y: 8 }).points).toEqual([{ key: "hip", x: 7, y: 8 }, KNEE]);
});
