import { useIsFocused } from "@react-navigation/native";
import { Suspense, type ReactElement, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { LoadingState } from "../components/loading-state";
import { DialogOutlet } from "../components/modals/dialog-outlet";
import { RenderErrorScreen } from "../features/recovery/screens/render-error-screen";
import { SurfaceContext } from "../theme/surface";
import type { Surface } from "../theme/tokens";

/** Gives one screen of the stack its surface, error boundary and dialogs. */
export function ScreenLayout({ surface, children }: { surface: Surface; children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <SurfaceContext value={surface}>
      <ErrorBoundary FallbackComponent={RenderErrorScreen}>
        <Suspense fallback={<LoadingState />}>{children}</Suspense>
      </ErrorBoundary>
      {isFocused && <DialogOutlet />}
    </SurfaceContext>
  );
}
