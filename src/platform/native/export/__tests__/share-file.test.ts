import { CachesDirectoryPath } from "@dr.pogodin/react-native-fs";
import Share from "react-native-share";
import { createExportServices } from "../create-export-services";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/testing/mock-native-file-system"),
);
jest.mock("react-native-share", () => ({ open: jest.fn() }));

const openShareSheet = jest.mocked(Share.open);
const sharePdf = () => createExportServices().shareSheet.shareFile("exports/1/report.pdf", "application/pdf");

beforeEach(() => openShareSheet.mockReset());

test("shares a file URL inside the cache, the only place that Android shares from", async () => {
  await sharePdf();
  expect(openShareSheet.mock.calls[0][0].url).toBe(
    `file://${CachesDirectoryPath}/osteaxis/exports/1/report.pdf`,
  );
});

test("passes the MIME type", async () => {
  await sharePdf();
  expect(openShareSheet.mock.calls[0][0].type).toBe("application/pdf");
});

test("resolves without an outcome when the user cancels", async () => {
  openShareSheet.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error("User did not share");
    return { success: false, dismissedAction: true, message: "" };
  });
  await expect(sharePdf()).resolves.toBeUndefined();
});

test("rejects when the system refuses", async () => {
  openShareSheet.mockRejectedValue(new Error("not_available"));
  await expect(sharePdf()).rejects.toThrow("not_available");
});
