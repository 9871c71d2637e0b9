import type { Annotation } from "../../src/features/annotation/domain/annotation";
import type { CaseImage } from "../../src/features/images/domain/case-image";
import { createSeedId, SEED_INSTANT } from "./record-builders";

export function buildAnnotation(image: CaseImage, overrides: Partial<Annotation> = {}): Annotation {
  return {
    id: createSeedId(),
    imageId: image.id,
    kind: "arrow",
    geometry: {
      points: [
        { x: 200, y: 400 },
        { x: 600, y: 800 },
      ],
    },
    text: null,
    color: "#FBBF24",
    width: 3,
    createdAt: SEED_INSTANT,
    ...overrides,
  };
}
