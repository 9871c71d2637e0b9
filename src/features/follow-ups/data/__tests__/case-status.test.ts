import { buildCase } from "../../../../../dev/seed/record-builders";
import { createTestStorage } from "../../../../../dev/testing/create-test-storage";
import { closeCase, reopenCase } from "../../../cases/data/case-commands";
import { getCase } from "../../../cases/data/case-repository";
import { deleteFindings, saveFindings } from "../../../cases/data/findings-commands";
import { buildFollowUpFormValues, parseFollowUpForm } from "../../domain/follow-up-form";
import { deleteFollowUp, saveFollowUp } from "../follow-up-commands";
import { listCaseFollowUps } from "../follow-up-repository";

const caseRecord = buildCase();
const caseId = caseRecord.id;
const findings = { caseId, procedureDate: null, text: "Hinge intact", implants: null };
const followUpDetails = parseFollowUpForm(buildFollowUpFormValues({ date: "2026-12-14" }));

const commands = {
  saveUndatedFindings: (storage) => saveFindings(storage, findings),
  saveProcedureDate: (storage) => saveFindings(storage, { ...findings, procedureDate: "2026-11-02" }),
  deleteFindings: (storage) => deleteFindings(storage, caseId),
  addFollowUp: (storage) => saveFollowUp(storage, { caseId }, followUpDetails),
  deleteFollowUp: async (storage) =>
    deleteFollowUp(storage, (await listCaseFollowUps(storage.database, caseId))[0]),
  closeCase: (storage) => closeCase(storage, caseId),
  reopenCase: (storage) => reopenCase(storage, caseId),
};

test.each([
  [["saveUndatedFindings"], "planning"],
  [["saveProcedureDate"], "operated"],
  [["addFollowUp"], "planning"],
  [["saveProcedureDate", "addFollowUp"], "followUp"],
  [["addFollowUp", "saveProcedureDate"], "followUp"],
  [["saveProcedureDate", "saveUndatedFindings"], "planning"],
  [["saveProcedureDate", "addFollowUp", "deleteFindings"], "planning"],
  [["saveProcedureDate", "addFollowUp", "deleteFollowUp"], "operated"],
  [["saveProcedureDate", "addFollowUp", "addFollowUp", "deleteFollowUp"], "followUp"],
  [["closeCase", "saveProcedureDate", "addFollowUp"], "closed"],
  [["saveProcedureDate", "closeCase", "deleteFindings"], "closed"],
  [["closeCase", "reopenCase"], "followUp"],
  [["closeCase", "reopenCase", "addFollowUp"], "followUp"],
  [["closeCase", "reopenCase", "saveProcedureDate"], "followUp"],
])("%j gives the status %s", async (commandNames, expectedStatus) => {
  const storage = await createTestStorage({ cases: [caseRecord] });

  for (const name of commandNames) await commands[name](storage);

  expect((await getCase(storage.database, caseId)).status).toBe(expectedStatus);
});
