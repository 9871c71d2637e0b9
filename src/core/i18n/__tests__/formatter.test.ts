import { createFormatter } from "../formatter";

test.each([
  ["en-GB", -17.24, 1, "−17.2"],
  ["de-DE", 83.46, 1, "83,5"],
  ["en-GB", -0.04, 1, "0.0"],
  ["en-GB", -0.4, 0, "0"],
])("in %s prints %d with %d decimals as %s", (localeTag, value, decimalCount, expected) => {
  expect(createFormatter(localeTag, 1).formatNumber(value, decimalCount)).toBe(expected);
});

test.each([
  ["en-GB", "4 Jan 2027"],
  ["en-US", "Jan 4, 2027"],
  ["fr-FR", "4 janv. 2027"],
])("prints a date in %s", (localeTag, expected) => {
  expect(createFormatter(localeTag, 1).formatDate("2027-01-04")).toBe(expected);
});
