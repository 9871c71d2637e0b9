import { fireEvent, screen } from "@testing-library/react-native";
import { buildCase, buildFollowUp, buildImage } from "../../../../../dev/seed/record-builders";
import { renderApp } from "../../../../../dev/testing/render-app";
import { fillField, pressButtons, pressControl } from "../../../../../dev/testing/screen-actions";
import { listCaseFollowUps } from "../../data/follow-up-repository";

const caseRecord = buildCase({ status: "operated" });
const findings = { caseId: caseRecord.id, procedureDate: "2026-11-27", text: "", implants: null };

async function openEditor(records = {}, buttonName: string | RegExp = "Add follow-up") {
  const { storage } = await renderApp({ cases: [caseRecord], findings: [findings], ...records });
  await pressButtons(/^Right knee HTO/, buttonName);
  await screen.findByLabelText("Date of visit");
  return storage.database;
}

async function saveAndListFollowUps(database) {
  await pressButtons("Save follow-up");
  await screen.findByRole("button", { name: "Case actions" });
  return listCaseFollowUps(database, caseRecord.id);
}

test("a new follow-up defaults to today, the suggested interval and no scores", async () => {
  const database = await openEditor();

  expect(await saveAndListFollowUps(database)).toMatchObject([
    { date: "2027-01-08", intervalLabel: "6 weeks", romDeg: null, pain: null },
  ]);
});

test("the suggested interval follows the date", async () => {
  await openEditor();

  await fillField("Date of visit", "2026-12-11");

  expect(screen.getByLabelText("Interval")).toHaveDisplayValue("2 weeks");
});

test("a typed interval stays when the date changes", async () => {
  await openEditor();
  await fillField("Interval", "Wound check");

  await fillField("Date of visit", "2026-12-11");

  expect(screen.getByLabelText("Interval")).toHaveDisplayValue("Wound check");
});

test("stores the value of a slider", async () => {
  const database = await openEditor();

  fireEvent(screen.getByLabelText("Range of motion"), "valueChange", 120);

  expect(await saveAndListFollowUps(database)).toMatchObject([{ romDeg: 120 }]);
});

test("releasing an unset slider at its start stores 0", async () => {
  const database = await openEditor();

  fireEvent(screen.getByLabelText("Pain"), "slidingComplete", 0);

  expect(await saveAndListFollowUps(database)).toMatchObject([{ pain: 0 }]);
});

test("a step button starts an unset range of motion at 90°", async () => {
  await openEditor();

  await pressButtons("Range of motion: increase");

  expect(screen.getByText("90°")).toBeOnTheScreen();
});

test("a stored score can be unset", async () => {
  const followUp = buildFollowUp(caseRecord, { pain: 3 });
  const database = await openEditor({ followUps: [followUp] }, /14 Dec 2026/);

  await pressButtons("Pain: clear");

  expect(await saveAndListFollowUps(database)).toEqual([{ ...followUp, pain: null }]);
});

test("links an existing image", async () => {
  const image = buildImage(caseRecord, { stage: "postop" });
  const database = await openEditor({ images: [buildImage(caseRecord), image] });

  await pressControl("checkbox", "Post-op");

  expect(await saveAndListFollowUps(database)).toMatchObject([{ imageIds: [image.id] }]);
});

test("deletes a follow-up after confirmation", async () => {
  const database = await openEditor({ followUps: [buildFollowUp(caseRecord)] }, /14 Dec 2026/);
  await pressButtons("Delete follow-up");
  await screen.findByText("Delete this follow-up?");

  await pressButtons("Delete follow-up");

  await screen.findByRole("button", { name: "Case actions" });
  expect(await listCaseFollowUps(database, caseRecord.id)).toEqual([]);
});
