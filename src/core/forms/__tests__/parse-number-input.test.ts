import { parseNumberInput } from "../parse-number-input";

const LIMITS = { min: -10, max: 500 };

test.each([
  ["25,4", "mm", 25.4],
  ["25.4", "mm", 25.4],
  [" 25 mm", "mm", 25],
  ["25MM", "mm", 25],
  ["62,5\u202f%", "pct", 62.5],
  ["−3", "deg", -3],
  ["– 3°", "deg", -3],
  ["+3º", "deg", 3],
  [",5", "deg", 0.5],
  ["-0", "deg", 0],
  ["５４", "years", 54],
  ["54 ans", "years", 54],
])("parses %j in a field of %s", (text, unit, expected) => {
  expect(parseNumberInput(text, { ...LIMITS, unit })).toEqual({ ok: true, value: expected });
});

test.each([
  ["  ", "empty"],
  ["abc", "notANumber"],
  ["25,4,1", "severalSeparators"],
  ["1,000", "ambiguousSeparator"],
  ["25abc", "unexpectedSuffix"],
  ["2.5 cm", "unexpectedSuffix"],
  ["2 5", "unexpectedSuffix"],
  ["1e2", "unexpectedSuffix"],
  ["501", "outOfRange"],
])("rejects %j as %s", (text, reason) => {
  expect(parseNumberInput(text, { ...LIMITS, unit: "mm" })).toMatchObject({ ok: false, reason });
});

test("rejects a fraction in an integer field", () => {
  expect(parseNumberInput("54,5", { ...LIMITS, unit: "years", isInteger: true })).toEqual({
    ok: false,
    reason: "notAnInteger",
  });
});
