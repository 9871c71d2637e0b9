import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

/** Parameters are ids and keys, never patient text: on the desktop they appear in the address. */
export type RouteParams = {
  CaseLibrary: undefined;
  CaseEditor: { caseId?: string } | undefined;
  CaseDetail: { caseId: string };
  FindingsEditor: { caseId: string };
  FollowUpEditor: { caseId: string; followUpId?: string };
  ImageImport: { caseId: string; stage?: string };
  ImageDetails: { imageId: string };
  Redaction: { imageId: string };
  /** `tool` starts that tool. `measurementId` selects that measurement or, with `tool`, lends its points. */
  Workspace: { imageId: string; measurementId?: string; tool?: string };
  Calibration: { imageId: string };
  VerticalReference: { imageId: string };
  /** With neither id, the planner finds the case's limb measurement or leads the user to make one. */
  Planner: { caseId: string; measurementId?: string; planId?: string };
  /** `attemptId` shows the result of a saved attempt. */
  Practice: { referenceId: string; attemptId?: string };
  ReferenceValues: { measurementId: string };
  ImageComparison: { caseId: string };
  Export: { caseId: string; imageId?: string; planId?: string };
  CaseImport: undefined;
  Backup: undefined;
  LibraryRecovery: undefined;
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
