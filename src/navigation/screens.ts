import type { ComponentType } from "react";
import CaseLibraryScreen from "../features/case-library/screens/case-library-screen";
import type { Surface } from "../theme/tokens";
import { createLazyScreen } from "./lazy-screen";
import type { RouteName, ScreenProps } from "./routes";

export interface ScreenDefinition<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  surface: Surface;
  /** The address on the desktop. */
  path: string;
}

/** Every screen but the first is loaded when it is opened. */
export const SCREENS: { [Name in RouteName]: ScreenDefinition<Name> } = {
  CaseLibrary: { surface: "light", path: "", component: CaseLibraryScreen },
  CaseEditor: {
    surface: "light",
    path: "case-editor",
    component: createLazyScreen(() => import("../features/cases/screens/case-editor-screen")),
  },
  CaseDetail: {
    surface: "light",
    path: "cases/:caseId",
    component: createLazyScreen(() => import("../features/case-detail/screens/case-detail-screen")),
  },
  FindingsEditor: {
    surface: "light",
    path: "cases/:caseId/findings",
    component: createLazyScreen(() => import("../features/cases/screens/findings-editor-screen")),
  },
  FollowUpEditor: {
    surface: "light",
    path: "cases/:caseId/follow-up",
    component: createLazyScreen(() => import("../features/follow-ups/screens/follow-up-editor-screen")),
  },
  ImageImport: {
    surface: "dark",
    path: "cases/:caseId/add-image",
    component: createLazyScreen(() => import("../features/images/screens/image-import-screen")),
  },
  ImageDetails: {
    surface: "light",
    path: "images/:imageId/details",
    component: createLazyScreen(() => import("../features/images/screens/image-details-screen")),
  },
  Redaction: {
    surface: "dark",
    path: "images/:imageId/hidden-areas",
    component: createLazyScreen(() => import("../features/images/screens/redaction-screen")),
  },
  Workspace: {
    surface: "dark",
    path: "images/:imageId",
    component: createLazyScreen(() => import("../features/workspace/screens/workspace-screen")),
  },
  Calibration: {
    surface: "dark",
    path: "images/:imageId/calibration",
    component: createLazyScreen(() => import("../features/calibration/screens/calibration-screen")),
  },
  VerticalReference: {
    surface: "dark",
    path: "images/:imageId/vertical",
    component: createLazyScreen(() => import("../features/calibration/screens/vertical-reference-screen")),
  },
  Planner: {
    surface: "dark",
    path: "cases/:caseId/planner",
    component: createLazyScreen(() => import("../features/osteotomy/screens/planner-screen")),
  },
  Practice: {
    surface: "dark",
    path: "measurements/:referenceId/practice",
    component: createLazyScreen(() => import("../features/workspace/screens/practice-screen")),
  },
  ReferenceValues: {
    surface: "light",
    path: "measurements/:measurementId/reference",
    component: createLazyScreen(() => import("../features/comparison/screens/reference-values-screen")),
  },
  ImageComparison: {
    surface: "dark",
    path: "cases/:caseId/comparison",
    component: createLazyScreen(() => import("../features/comparison/screens/image-comparison-screen")),
  },
  Export: {
    surface: "light",
    path: "cases/:caseId/export",
    component: createLazyScreen(() => import("../features/export/screens/export-screen")),
  },
  CaseImport: {
    surface: "light",
    path: "import",
    component: createLazyScreen(() => import("../features/archive/screens/case-import-screen")),
  },
  Backup: {
    surface: "light",
    path: "settings/backup",
    component: createLazyScreen(() => import("../features/archive/screens/backup-screen")),
  },
  LibraryRecovery: {
    surface: "light",
    path: "recovery",
    component: createLazyScreen(() => import("../features/recovery/screens/library-recovery-screen")),
  },
  Settings: {
    surface: "light",
    path: "settings",
    component: createLazyScreen(() => import("../features/settings/screens/settings-screen")),
  },
  About: {
    surface: "light",
    path: "settings/about",
    component: createLazyScreen(() => import("../features/settings/screens/about-screen")),
  },
  Licenses: {
    surface: "light",
    path: "settings/licences",
    component: createLazyScreen(() => import("../features/settings/screens/licenses-screen")),
  },
};
