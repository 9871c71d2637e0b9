import { Platform } from "react-native";
import { request } from "react-native-permissions";
import { CameraUnavailableError, PermissionDeniedError } from "../../../../core/services/image-services";
import { nativePermissions } from "../native-permissions";

jest.mock("react-native-permissions", () => ({
  PERMISSIONS: { IOS: { CAMERA: "ios.permission.CAMERA" } },
  request: jest.fn(),
}));

test("only iOS is asked for the camera, because the Android manifest does not declare it", async () => {
  request.mockResolvedValue("granted");
  await nativePermissions.requestCameraAccess();
  expect(request.mock.calls).toEqual(Platform.OS === "ios" ? [["ios.permission.CAMERA"]] : []);
});

if (Platform.OS === "ios") {
  test.each([
    ["blocked", PermissionDeniedError],
    ["unavailable", CameraUnavailableError],
  ])("rejects for the status %s", async (status, expectedError) => {
    request.mockResolvedValue(status);
    await expect(nativePermissions.requestCameraAccess()).rejects.toThrow(expectedError);
  });
}
