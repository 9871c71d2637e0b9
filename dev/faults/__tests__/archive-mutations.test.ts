import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { ArchiveError } from "../../../src/features/archive/domain/archive-error";
import { listPictureOptions } from "../../../src/features/export/domain/export-request";
import { buildReport } from "../../../src/features/report/domain/build-report";
import { deleteAllData } from "../../../src/features/settings/data/delete-all-data";
import { buildVariedCase } from "../../seed/varied-case";
import { createTestLibrary, importZipBytes, loadAllCases } from "../../testing/create-test-library";
import { createTestReportContext } from "../../testing/create-test-report-context";
import { assertInvariants } from "../invariants";
import { createByteMutations, createJsonEdits, replaceMember, scaleRunCount } from "../mutations";
import { launchProcess } from "../test-process";
import { exportCase } from "../user-flows";

let app, entries, caseDocument;

beforeAll(async () => {
  app = await launchProcess(await createTestLibrary(buildVariedCase()));
  const [contents] = await loadAllCases(app.database);
  const context = await createTestReportContext(contents, { isAnonymized: false });
  entries = unzipSync(await exportCase(app, { format: "zip", context }));
  caseDocument = JSON.parse(strFromU8(entries["case.json"]));
});

/** The report and the pictures use the formatters and shape builders that the screens use. */
async function expectPresentableCase(contents) {
  const context = await createTestReportContext(contents, { isAnonymized: false });
  const presentation = JSON.stringify([buildReport(context), listPictureOptions(context)], (_key, value) =>
    typeof value === "number" ? String(value) : value,
  );
  expect(presentation.match(/NaN|Infinity|∞|undefined|Invalid Date/)?.[0]).toBeUndefined();
}

async function expectRefusalOrValidCase(archive: Uint8Array) {
  await deleteAllData(app);

  const outcomes = await importZipBytes(app, archive).catch((error) =>
    error instanceof ArchiveError ? [] : Promise.reject(error),
  );

  const cases = await loadAllCases(app.database);
  expect(cases).toHaveLength(outcomes.filter(({ status }) => status === "imported").length);
  await assertInvariants(app);
  for (const contents of cases) await expectPresentableCase(contents);
}

function createEditedArchive({ path, value }) {
  const editedDocument = strToU8(JSON.stringify(replaceMember(caseDocument, path, value)));
  return zipSync({ ...entries, "case.json": editedDocument }, { level: 0 });
}

test("the unchanged archive is imported", async () => {
  expect(await importZipBytes(app, zipSync(entries))).toMatchObject([{ status: "imported" }]);
});

test.each([
  ["case.label", "\0"],
  ["images.3.pxPerMm", 1e-320],
  ["measurements.3.points.0.x", 1e308],
  ["annotations.0.width", 1e308],
])("a case whose %s is %j is refused", async (path, value) => {
  const archive = createEditedArchive({ path: path.split("."), value });

  expect(await importZipBytes(app, archive)).toEqual([{ status: "refused", reason: "invalidCase" }]);
});

test("a mutated case.json is refused or gives a valid case", () =>
  fc.assert(
    fc.asyncProperty(createJsonEdits(caseDocument), (edit) =>
      expectRefusalOrValidCase(createEditedArchive(edit)),
    ),
    { seed: 1, numRuns: scaleRunCount(80) },
  ));

test("a mutated ZIP is refused or gives a valid case", () =>
  fc.assert(
    fc.asyncProperty(
      createByteMutations(zipSync(entries, { mtime: "2027-01-08" })),
      expectRefusalOrValidCase,
    ),
    {
      seed: 1,
      numRuns: scaleRunCount(40),
    },
  ));
