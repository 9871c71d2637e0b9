import { useState } from "react";
import {
  CameraUnavailableError,
  PermissionDeniedError,
  type Permission,
} from "../../../core/services/image-services";

/** A permission that is denied, or a camera that is absent. */
export type AccessProblem = Permission | "noCamera";

interface DeviceAccess {
  accessProblem: AccessProblem | null;
  clearAccessProblem: () => void;
  /** Runs `performAction`, and turns its access errors into `accessProblem`. Other errors propagate. */
  runWithAccess: (performAction: () => Promise<void>) => Promise<void>;
}

export function useDeviceAccess(): DeviceAccess {
  const [accessProblem, setAccessProblem] = useState<AccessProblem | null>(null);

  async function runWithAccess(performAction: () => Promise<void>): Promise<void> {
    setAccessProblem(null);
    try {
      await performAction();
    } catch (error) {
      if (error instanceof PermissionDeniedError) setAccessProblem(error.permission);
      else if (error instanceof CameraUnavailableError) setAccessProblem("noCamera");
      else throw error;
    }
  }

  return { accessProblem, clearAccessProblem: () => setAccessProblem(null), runWithAccess };
}
