import { lazy, Suspense, type ReactElement } from "react";
import { SurfaceContext } from "../../../theme/surface";
import { useCropStore } from "./crop-store";

const CropDialog = lazy(() => import("./crop-dialog"));

export function DialogHost(): ReactElement | null {
  const { pendingCrop } = useCropStore();
  if (pendingCrop === null) return null;
  return (
    <SurfaceContext value="dark">
      <Suspense>
        <CropDialog {...pendingCrop} />
      </Suspense>
    </SurfaceContext>
  );
}
