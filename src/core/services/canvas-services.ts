import type { ComponentType, ReactNode } from "react";
import type { Point } from "../geometry/point";

export interface Haptics {
  playLightImpact(): void;
}

export type NudgeDirection = "left" | "up" | "down" | "right";
export type KeyCommand = "undo" | "redo" | "delete" | "cancel" | NudgeDirection;

/** Returns false when the command does not apply, which leaves the key its default action. */
export type KeyCommandHandler = (command: KeyCommand) => boolean;

export interface CanvasInputProps {
  /** `position` is in points from the top-left corner of `children`. */
  onZoom?: (position: Point, zoomFactor: number) => void;
  /** Not called for a key that a text field or another control uses. */
  onKeyCommand: KeyCommandHandler;
  children: ReactNode;
}

export interface CanvasServices {
  haptics: Haptics;
  /** Fills its parent, and reports the wheel over `children` and the keyboard. */
  CanvasInput: ComponentType<CanvasInputProps>;
}
