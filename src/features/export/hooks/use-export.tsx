import { useEffect, useRef, useState, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import Toast from "react-native-toast-message";
import { showToast } from "../../../components/toast";
import { StorageFullError } from "../../../core/errors";
import { useServices } from "../../../core/services/services-context";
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

export function useExport(request: ExportRequest): ExportControls {
  const { t } = useTranslation(["export", "common"]);
  const services = useServices();
  const captureRef = useRef<OffscreenCaptureHandle>(null);
  const abortControllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);

  useEffect(
    () => () => {
      abortControllerRef.current?.abort();
      Toast.hide();
    },
    [],
  );

  function showFailure(error: unknown): void {
    const message = t(error instanceof StorageFullError ? "common:errors.storageFull" : "failed");
    showToast({
      tone: "danger",
      message,
      action: { label: t("common:actions.retry"), onPress: startExport },
    });
  }

  async function runExport(): Promise<void> {
    if (abortControllerRef.current !== null || captureRef.current === null) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const { captureElement } = captureRef.current;
    const captureFigure: ExportEnvironment["captureFigure"] = (figure, target) =>
      captureElement((props) => <FigureView figure={figure} {...props} />, target, signal);
    Toast.hide();
    try {
      await shareExport(request, { ...services, captureFigure, signal }, setProgress);
    } catch (error) {
      if (!signal.aborted) showFailure(error);
    } finally {
      abortControllerRef.current = null;
      setProgress(null);
    }
  }

  // Stable, so that "Try again" exports what the screen shows then, not what it showed at the failure.
  const startExport = useStableCallback(() => void runExport());

  return { captureRef, progress, startExport, cancelExport: () => abortControllerRef.current?.abort() };
}
