import { Linking, Platform } from "react-native";
import { PERMISSIONS, request } from "react-native-permissions";
import {
  CameraUnavailableError,
  PermissionDeniedError,
  type Permissions,
} from "../../../core/services/image-services";

export const nativePermissions: Permissions = {
  async requestCameraAccess() {
    // Android's camera app takes the photograph, so the manifest declares no CAMERA permission.
    if (Platform.OS === "android") return;
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status === "unavailable") throw new CameraUnavailableError();
    if (status !== "granted") throw new PermissionDeniedError("camera");
  },
  openSettings: () => Linking.openSettings(),
};
