import { useEffect, useEffectEvent } from "react";
import type { ScreenProps } from "../../../navigation/routes";
import { listResults } from "../../measurement/domain/newest-value";
import { TOOL_KEYS } from "../../measurement/domain/tool-keys";
import { useStartDrafts } from "./use-start-drafts";
import { useDrafts, useImageRecords, useWorkspaceActions } from "./use-workspace";

/** Starts the tool or selects the measurement that the route names, once. A draft in progress takes priority. */
export function useRouteRequest({ route, navigation }: ScreenProps<"Workspace">): void {
  const { measurementId, tool } = route.params;
  const { measurements } = useImageRecords();
  const drafts = useDrafts();
  const { setSelection } = useWorkspaceActions();
  const startDrafts = useStartDrafts();

  const applyRequest = useEffectEvent(() => {
    navigation.setParams({ measurementId: undefined, tool: undefined });
    if (drafts.length > 0) return;
    const measurement = listResults(measurements).find(({ id }) => id === measurementId);
    const toolKey = TOOL_KEYS.find((key) => key === tool);
    if (toolKey) void startDrafts([toolKey], measurement);
    else if (measurement) setSelection({ selectedId: measurement.id });
  });

  useEffect(() => {
    if (measurementId !== undefined || tool !== undefined) applyRequest();
  }, [measurementId, tool]);
}
