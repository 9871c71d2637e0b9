import { useEffect, useEffectEvent, useState } from "react";
import type { PickedFile } from "../../../core/services/image-services";
import { useServices } from "../../../core/services/services-context";

/** Passes dropped and pasted files to `onFiles` while `isEnabled`. */
export function useFileInput(
  isEnabled: boolean,
  onFiles: (files: PickedFile[]) => void,
): { isDragging: boolean } {
  const { subscribeToFileInput } = useServices();
  const [isDragging, setIsDragging] = useState(false);
  const receiveFiles = useEffectEvent(onFiles);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return subscribeToFileInput?.({ onFiles: (files) => receiveFiles(files), onDragChange: setIsDragging });
  }, [isEnabled, subscribeToFileInput]);

  return { isDragging: isEnabled && isDragging };
}
