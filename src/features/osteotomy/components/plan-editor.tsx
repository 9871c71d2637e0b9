import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { MessageState } from "../../../components/message-state";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { joinDetails } from "../../../core/i18n/join-details";
import { useWindowLayout } from "../../../hooks/use-window-layout";
import { useAppNavigation } from "../../../navigation/routes";
import { CanvasScreen } from "../../canvas/components/canvas-screen";
import { canRedo, canUndo } from "../../canvas/domain/history";
import { describeCalibrationStatus } from "../../images/domain/describe-calibration";
import type { PlannerSource } from "../data/load-planner-source";
import { PlannerContext, usePlanner, usePlannerState } from "../hooks/planner-context";
import { useCreatePlanner } from "../hooks/use-create-planner";
import { PlanDetails } from "./plan-details";
import { PlannerPanel } from "./planner-panel";
import { PlannerViews } from "./planner-views";
import { SavePlanButton } from "./save-plan-button";

interface PlanEditorProps {
  source: PlannerSource;
}

function PlannerLayout({ source }: PlanEditorProps): ReactElement {
  const { caseRecord, image, measurement } = source;
  const { isWide } = useWindowLayout();
  const { t } = useTranslation();
  const { store } = usePlanner();
  const historyState = usePlannerState(({ history }) => ({
    canUndo: canUndo(history),
    canRedo: canRedo(history),
  }));
  return (
    <CanvasScreen
      title={t("title", { ns: "osteotomy" })}
      subtitle={joinDetails([
        isWide ? caseRecord.label : null,
        measurement.side && t(`sides.${measurement.side}`),
        t(`stages.${image.stage}`),
        describeCalibrationStatus(image.calibration, t),
      ])}
      history={{ ...historyState, onUndo: store.undoEdit, onRedo: store.redoEdit }}
      panel={<PlannerPanel />}
      details={<PlanDetails />}
      footer={<SavePlanButton source={source} />}
    >
      <PlannerViews />
    </CanvasScreen>
  );
}

function InvalidLimbScreen({ source: { image, measurement } }: PlanEditorProps): ReactElement {
  const { t } = useTranslation("osteotomy");
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title={t("title")} />}>
      <MessageState
        icon={CircleAlert}
        tone="danger"
        title={t("source.checkLandmarks")}
        message={t("rejections.invalidLimb")}
      >
        <Button
          label={t("fixes.editLandmarks")}
          onPress={() =>
            navigation.replace("Workspace", { imageId: image.id, measurementId: measurement.id })
          }
        />
      </MessageState>
    </Screen>
  );
}

export function PlanEditor({ source }: PlanEditorProps): ReactElement {
  const planner = useCreatePlanner(source);
  if (planner === null) return <InvalidLimbScreen source={source} />;
  return (
    <PlannerContext value={planner}>
      <PlannerLayout source={source} />
    </PlannerContext>
  );
}
