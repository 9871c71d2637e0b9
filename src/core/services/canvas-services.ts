export type CanvasServices = object;
