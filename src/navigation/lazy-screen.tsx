import { lazy, useDeferredValue, type ComponentType, type ReactElement } from "react";
import { LoadingState } from "../components/loading-state";

/**
 * Like `lazy`, but shows the screen as soon as its module has loaded. React keeps a Suspense fallback
 * for at least 300 ms, whereas a deferred render suspends without one.
 */
export function createLazyScreen<Props extends object>(
  loadModule: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const LoadedScreen = lazy(loadModule);
  return function LazyScreen(props: Props): ReactElement {
    const isFirstRender = useDeferredValue(false, true);
    return isFirstRender ? <LoadingState /> : <LoadedScreen {...props} />;
  };
}
