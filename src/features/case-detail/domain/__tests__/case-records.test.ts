import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { sortByImport } from "../case-records";

test("sortByImport puts the newest import first, in the order of its review", () => {
  const instants = ["2027-01-01T09:00:00.000Z", "2027-01-02T09:00:00.000Z", "2027-01-02T09:00:00.000Z"];
  const [older, first, second] = instants.map((createdAt) => buildImage(buildCase(), { createdAt }));

  expect(sortByImport([older, first, second])).toEqual([first, second, older]);
});
