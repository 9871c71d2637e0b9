export type ImageServices = object;
