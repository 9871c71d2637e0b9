import { indexArchive } from "../archive-index";

const FREE_BYTE_COUNT = 1e9;
const buildEntry = (name, overrides) => ({ name, byteCount: 1, isEncrypted: false, ...overrides });
const caseEntry = buildEntry("case.json");

test.each([
  ["tooManyEntries", Array(100_001).fill(caseEntry)],
  ["tooLarge", [caseEntry, buildEntry("a.jpg", { byteCount: 20e9 })]],
  ["documentTooLarge", [buildEntry("case.json", { byteCount: 50e6 + 1 })]],
  ["insufficientSpace", [caseEntry, buildEntry("a.jpg", { byteCount: FREE_BYTE_COUNT })]],
  ["encrypted", [buildEntry("case.json", { isEncrypted: true })]],
  ["noCase", [buildEntry("a.jpg"), buildEntry("__MACOSX/case.json")]],
])("refuses with %s from the list of entries alone", (reason, entries) => {
  expect(() => indexArchive(entries, FREE_BYTE_COUNT)).toThrow(`reason=${reason}`);
});

test.each(["../a.jpg", "images/../../a.jpg", "..\\a.jpg", "/a.jpg", "C:\\a.jpg"])(
  "refuses the entry name %s",
  (name) => {
    expect(() => indexArchive([caseEntry, buildEntry(name)], FREE_BYTE_COUNT)).toThrow("reason=unsafePath");
  },
);
