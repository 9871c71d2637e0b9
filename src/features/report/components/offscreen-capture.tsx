import { QueryClient, QueryClientProvider, useQueryClient } from "@tanstack/react-query";
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { throwIfAborted } from "../../../core/abort";
import type { Size } from "../../../core/geometry/rect";
import type { CaptureTarget } from "../../../core/services/export-services";
import { ServicesContext, useServices } from "../../../core/services/services-context";

/** The size is in points. The element fills it, and reports when its images have loaded. */
export interface CapturedElementProps extends Size {
  onReady: () => void;
  onError: () => void;
}

export interface OffscreenCaptureHandle {
  /** Mounts an element out of sight and writes its picture to `target`. Calls must not overlap. */
  captureElement(
    renderElement: (props: CapturedElementProps) => ReactElement,
    target: CaptureTarget,
    signal: AbortSignal,
  ): Promise<void>;
}

// Counted in frames, about 30 seconds, so that time spent in the background does not count.
const LOAD_TIMEOUT_FRAME_COUNT = 1800;
// A loaded image reaches the native view one frame later, and is drawn in the next.
const DRAW_FRAME_COUNT = 2;
const OFFSCREEN_OFFSET = -10_000;

function waitForFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => resolve()));
}

async function waitUntilDrawn(isLoaded: () => boolean, signal: AbortSignal): Promise<void> {
  for (let frameCount = 0; !isLoaded(); frameCount += 1) {
    throwIfAborted(signal);
    if (frameCount === LOAD_TIMEOUT_FRAME_COUNT)
      throw new Error(`Loading timed out: frameCount=${frameCount}`);
    await waitForFrame();
  }
  for (let frameCount = 0; frameCount < DRAW_FRAME_COUNT; frameCount += 1) await waitForFrame();
}

/** Makes `children` resolve images through the capture service, apart from the screen's cached URIs. */
function CaptureProviders({ children }: { children: ReactElement }): ReactElement {
  const services = useServices();
  const defaultOptions = useQueryClient().getDefaultOptions();
  const [queryClient] = useState(() => new QueryClient({ defaultOptions }));
  return (
    <ServicesContext value={{ ...services, resolveImageUri: services.viewCapture.resolveImageUri }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

/** Renders nothing between captures, so that only one picture is in memory at a time. */
export function OffscreenCapture({ ref }: { ref: Ref<OffscreenCaptureHandle> }): ReactElement | null {
  const { viewCapture } = useServices();
  const viewRef = useRef<View>(null);
  const [content, setContent] = useState<ReactElement | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      async captureElement(renderElement, target, signal) {
        const pixelRatio = viewCapture.getPixelRatio();
        const size = { width: target.size.width / pixelRatio, height: target.size.height / pixelRatio };
        const events = new Set<"layout" | "ready" | "error">();
        setContent(
          <View
            key={target.path}
            ref={viewRef}
            testID="capture-view"
            collapsable={false}
            style={size}
            onLayout={() => events.add("layout")}
          >
            {renderElement({
              ...size,
              onReady: () => events.add("ready"),
              onError: () => events.add("error"),
            })}
          </View>,
        );
        try {
          await waitUntilDrawn(
            () => events.has("error") || (events.has("layout") && events.has("ready")),
            signal,
          );
          if (events.has("error") || viewRef.current === null) {
            throw new Error(`The element failed to load or was unmounted: path=${target.path}`);
          }
          await viewCapture.captureView(viewRef.current, target);
        } finally {
          setContent(null);
        }
      },
    }),
    [viewCapture],
  );

  return (
    content && (
      <View aria-hidden style={styles.offscreen}>
        <CaptureProviders>{content}</CaptureProviders>
      </View>
    )
  );
}

// A view that is hidden by `display` or `opacity` can be captured blank.
const styles = StyleSheet.create({
  offscreen: { position: "absolute", top: OFFSCREEN_OFFSET, left: OFFSCREEN_OFFSET, pointerEvents: "none" },
});
