import { renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createTestStorage } from "../../../dev/testing/create-test-storage";
import { StorageContext } from "../../core/storage/storage-context";
import { useDraftAutosave } from "../use-draft-autosave";

const SCOPE = { id: "case:new", caseId: null, imageId: null };
const CONTENT = { label: "Left knee" };

async function renderAutosave() {
  const storage = await createTestStorage();
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  const StorageProvider = ({ children }) => <StorageContext value={storage}>{children}</StorageContext>;
  const { result } = renderHook(() => useDraftAutosave(SCOPE, CONTENT), { wrapper: StorageProvider });
  const [, listener] = addEventListener.mock.lastCall;
  return {
    ...result.current,
    enterBackground: () => listener("background"),
    listDrafts: () => storage.database.executeSql("SELECT content FROM drafts"),
  };
}

test("writes the draft at once when the app enters the background", async () => {
  const { enterBackground, listDrafts } = await renderAutosave();

  await enterBackground();

  expect(await listDrafts()).toEqual([{ content: JSON.stringify(CONTENT) }]);
});

test("writes no draft when the app enters the background during a successful save", async () => {
  const { commitDraft, enterBackground, listDrafts } = await renderAutosave();

  await Promise.all([commitDraft(() => Promise.resolve()), enterBackground()]);

  expect(await listDrafts()).toEqual([]);
});

test("writes the draft when the app enters the background during a failed save", async () => {
  const { commitDraft, enterBackground, listDrafts } = await renderAutosave();

  await Promise.allSettled([
    commitDraft(() => Promise.reject(new Error("injected failure"))),
    enterBackground(),
  ]);

  expect(await listDrafts()).toHaveLength(1);
});
