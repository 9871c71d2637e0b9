import { useEffect, type ReactElement } from "react";
import type { ScreenProps } from "../../../navigation/routes";
import { PracticeAttempt } from "../components/practice-attempt";
import { PracticeResult } from "../components/practice-result";
import { WorkspaceProvider } from "../components/workspace-provider";
import { loadPracticeSource } from "../data/workspace-source";
import { listAttempts } from "../domain/image-records";
import { useImageRecords } from "../hooks/use-workspace";

/** Shows the route's attempt. Once that is deleted it shows the newest one, and closes when none remains. */
function StoredAttempt({ route, navigation }: ScreenProps<"Practice">): ReactElement | null {
  const { referenceId, attemptId } = route.params;
  const { measurements } = useImageRecords();
  const reference = measurements.find(({ id }) => id === referenceId);
  const attempts = listAttempts(measurements, referenceId);
  const attempt = attempts.find(({ id }) => id === attemptId) ?? attempts.at(-1);

  useEffect(() => {
    if (!attempt) navigation.goBack();
  }, [attempt, navigation]);

  if (!attempt || !reference) return null;
  return (
    <PracticeResult
      attempt={attempt}
      reference={reference}
      onOpenAttempt={(id) => navigation.setParams({ attemptId: id })}
    />
  );
}

export default function PracticeScreen(screenProps: ScreenProps<"Practice">): ReactElement {
  const { route, navigation } = screenProps;
  const { referenceId, attemptId } = route.params;
  const isNewAttempt = attemptId === undefined;
  return (
    // The key gives every new attempt an empty draft and an empty history.
    <WorkspaceProvider
      key={`${referenceId}:${isNewAttempt}`}
      loadSource={(executor) => loadPracticeSource(executor, referenceId)}
    >
      {isNewAttempt ? (
        <PracticeAttempt onSaved={(id) => navigation.setParams({ attemptId: id })} />
      ) : (
        <StoredAttempt {...screenProps} />
      )}
    </WorkspaceProvider>
  );
}
