import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { createTestStorage } from "../../../../../dev/testing/create-test-storage";
import { EMPTY_FILTER } from "../../domain/case-filter";
import { listCaseSummaries, PAGE_SIZE } from "../case-summary-repository";

async function listMatchingLabels(cases, filter) {
  const { database } = await createTestStorage({ cases });
  const summaries = await listCaseSummaries(database, { ...EMPTY_FILTER, ...filter });
  return summaries.map((summary) => summary.label);
}

test.each([
  ["osteotomie", "OSTÉOTOMIE tibiale"],
  ["ÉPAULE", "epaule"],
  ["fuss", "Fuß links"],
  ["fuß", "FUSS LINKS"],
  ["oedeme", "Œdème osseux"],
  ["hojre", "Højre knæ"],
  ["  left   knee ", "Left knee"],
  ["dfo left", "Left knee DFO"],
  ["blount’s", "Blount's disease"],
  ["КОЛЕНО", "колено"],
  ["%", "Target 62.5%"],
  ["_", "study_12"],
  ["\\", "L\\R"],
])("searchText=%j matches only %j", async (searchText, label) => {
  const cases = [buildCase({ label }), buildCase({ label: "Left hip" })];

  expect(await listMatchingLabels(cases, { searchText })).toEqual([label]);
});

test("matches words across label and diagnosis", async () => {
  const cases = [buildCase({ label: "Knee 1", diagnosis: "Varus" }), buildCase({ label: "Knee 2" })];

  expect(await listMatchingLabels(cases, { searchText: "varus knee" })).toEqual(["Knee 1"]);
});

test("accepts a searchText of 2,000 words", async () => {
  expect(await listMatchingLabels([buildCase()], { searchText: "word ".repeat(2000) })).toEqual([]);
});

test("combines the status and region filters", async () => {
  const cases = [
    buildCase({ label: "Closed hip", status: "closed", region: "hip" }),
    buildCase({ status: "closed", region: "knee" }),
    buildCase({ status: "planning", region: "hip" }),
  ];

  expect(await listMatchingLabels(cases, { status: "closed", region: "hip" })).toEqual(["Closed hip"]);
});

test("lists the most recently updated case first", async () => {
  const cases = [
    buildCase({ label: "Older" }),
    buildCase({ label: "Newer", updatedAt: "2027-01-05T09:00:00.000Z" }),
  ];

  expect(await listMatchingLabels(cases, {})).toEqual(["Newer", "Older"]);
});

test("pages through cases with equal updatedAt without a gap or a duplicate", async () => {
  const cases = Array.from({ length: PAGE_SIZE + 5 }, () => buildCase());
  const { database } = await createTestStorage({ cases });

  const firstPage = await listCaseSummaries(database, EMPTY_FILTER);
  const secondPage = await listCaseSummaries(database, EMPTY_FILTER, firstPage[PAGE_SIZE - 1]);

  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(cases.map(({ id }) => id));
});

test("returns the thumbnail of the case's first image", async () => {
  const caseRecord = buildCase();
  const laterImage = buildImage(caseRecord, { createdAt: "2027-01-05T09:00:00.000Z" });
  const firstImage = buildImage(caseRecord);
  const { database } = await createTestStorage({ cases: [caseRecord], images: [laterImage, firstImage] });

  const [summary] = await listCaseSummaries(database, EMPTY_FILTER);

  expect(summary.thumbPath).toBe(firstImage.thumbPath);
});

test("takes its order from the index, without sorting the library", async () => {
  const { database } = await createTestStorage();
  const executeSql = jest.spyOn(database, "executeSql");
  await listCaseSummaries(database, { searchText: "knee", status: "closed", region: "hip" }, buildCase());
  const [sql, parameters] = executeSql.mock.lastCall;

  const queryPlan = JSON.stringify(await database.executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters));

  expect(queryPlan).toContain("SEARCH cases USING INDEX casesByUpdate");
  expect(queryPlan).not.toContain("TEMP B-TREE");
});

test("lists a case whose row is damaged", async () => {
  const { database } = await createTestStorage({ cases: [buildCase()] });
  await database.executeSql("PRAGMA ignore_check_constraints = ON");
  await database.executeSql("UPDATE cases SET side = '?', status = '?', updatedAt = '?'");

  expect(await listCaseSummaries(database, EMPTY_FILTER)).toMatchObject([{ label: "Right knee HTO" }]);
});
