import { useEffect, useRef, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { hideToast, showToast } from "../../../components/toast";
import { StorageFullError } from "../../../core/errors";
import { useServices } from "../../../core/services/services-context";
import { useCancellableTask } from "../../../hooks/use-cancellable-task";
import { useStableCallback } from "../../canvas/hooks/use-stable-callback";
import { FigureView } from "../../report/components/figure-view";
import type { OffscreenCaptureHandle } from "../../report/components/offscreen-capture";
import type { ExportEnvironment } from "../data/export-steps";
import { shareExport, type ExportProgress } from "../data/share-export";
import type { ExportRequest } from "../domain/export-request";

interface ExportControls {
  /** For the screen's `OffscreenCapture`. */
  captureRef: RefObject<OffscreenCaptureHandle | null>;
  /** Null unless an export is running. */
  progress: ExportProgress | null;
  startExport: () => void;
  cancelExport: () => void;
}

/** No export starts while `request` is null. */
export function useExport(request: ExportRequest | null): ExportControls {
  const { t } = useTranslation(["export", "common"]);
  const services = useServices();
  const captureRef = useRef<OffscreenCaptureHandle>(null);
  const { progress, runTask, cancelTask } = useCancellableTask<ExportProgress>({
    phase: "pictures",
    fraction: 0,
  });

  // "Try again" needs this screen, so its toast closes with it.
  useEffect(() => hideToast, []);

  async function runExport(
    signal: AbortSignal,
    reportProgress: (progress: ExportProgress) => void,
  ): Promise<void> {
    if (request === null) return;
    if (captureRef.current === null) throw new Error("captureRef is not attached to an OffscreenCapture");
    const { captureElement } = captureRef.current;
    const captureFigure: ExportEnvironment["captureFigure"] = (figure, target) =>
      captureElement((props) => <FigureView figure={figure} {...props} />, target, signal);
    hideToast();
    await shareExport(request, { ...services, captureFigure, signal }, reportProgress);
  }

  function showFailure(error: unknown): void {
    const message = t(error instanceof StorageFullError ? "common:errors.storageFull" : "failed");
    showToast({
      tone: "danger",
      message,
      action: { label: t("common:actions.retry"), onPress: startExport },
    });
  }

  // Stable, so that "Try again" exports what the screen shows then, not what it showed at the failure.
  const startExport = useStableCallback(() => void runTask(runExport, showFailure));

  return { captureRef, progress, startExport, cancelExport: cancelTask };
}
