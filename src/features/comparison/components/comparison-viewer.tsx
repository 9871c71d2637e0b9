import Contrast from "lucide-react-native/icons/contrast";
import Link from "lucide-react-native/icons/link";
import Scan from "lucide-react-native/icons/scan";
import Unlink from "lucide-react-native/icons/unlink";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../components/banner";
import { IconButton } from "../../../components/icon-button";
import { SwitchRow } from "../../../components/switch-row";
import { sizes, spacing } from "../../../theme/tokens";
import { CanvasScreen } from "../../canvas/components/canvas-screen";
import { DisplayControls, supportsDisplayControls } from "../../canvas/components/display-controls";
import { useLinkedViewports } from "../../canvas/hooks/use-linked-viewports";
import { useViewport } from "../../canvas/hooks/use-viewport";
import type { CaseImage } from "../../images/domain/case-image";
import type { Measurement } from "../../measurement/domain/measurement";
import {
  choosePaneDirection,
  compareImages,
  replacePaneImage,
  type ImagePair,
  type PaneIndex,
} from "../domain/compare-images";
import { getTimelineName, type ComparisonContext } from "../domain/comparison-source";
import { ChangeSummary, ChangeTables } from "./change-panel";
import { ImageSelector } from "./image-selector";
import { MeasuredCanvas } from "./measured-canvas";

interface ComparisonViewerProps {
  timeline: readonly CaseImage[];
  measurements: readonly Measurement[];
  defaultPair: ImagePair;
  context: ComparisonContext;
}

export function ComparisonViewer({
  timeline,
  measurements,
  defaultPair,
  context,
}: ComparisonViewerProps): ReactElement {
  const { t, i18n } = useTranslation("comparison");
  const [selectedPair, setSelectedPair] = useState<ImagePair | null>(null);
  const [isLinked, setIsLinked] = useState(true);
  const [hasOverlay, setHasOverlay] = useState(true);
  const [adjustedIndex, setAdjustedIndex] = useState<PaneIndex | null>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const viewports = [useViewport(), useViewport()] as const;
  useLinkedViewports(...viewports, isLinked);

  const pair = selectedPair ?? defaultPair;
  const flexDirection = choosePaneDirection(pair, size, sizes.touchTarget);
  const { changes, notes } = compareImages(pair, measurements, context);
  const getPaneName = (paneIndex: PaneIndex): string => getTimelineName(pair[paneIndex], timeline, i18n);
  const changeProps = { changes, firstName: getPaneName(0), secondName: getPaneName(1) };

  function fitImages(): void {
    for (const viewport of viewports) viewport.fitImage();
  }

  function selectImage(paneIndex: PaneIndex, image: CaseImage): void {
    setSelectedPair(replacePaneImage(pair, paneIndex, image));
    fitImages();
  }

  function renderPane(paneIndex: PaneIndex): ReactElement {
    const isAdjusted = adjustedIndex === paneIndex;
    return (
      <View style={styles.pane}>
        <View style={styles.paneHeader}>
          <ImageSelector
            timeline={timeline}
            selectedImage={pair[paneIndex]}
            onSelect={(image) => selectImage(paneIndex, image)}
          />
          {supportsDisplayControls() && (
            <IconButton
              icon={Contrast}
              color="textSecondary"
              label={t("images.adjust", { name: getPaneName(paneIndex) })}
              isOn={isAdjusted}
              onPress={() => setAdjustedIndex(isAdjusted ? null : paneIndex)}
            />
          )}
        </View>
        <MeasuredCanvas
          image={pair[paneIndex]}
          caseMeasurements={measurements}
          hasOverlay={hasOverlay}
          viewport={viewports[paneIndex]}
          context={context}
        />
      </View>
    );
  }

  return (
    <CanvasScreen
      title={t("images.title")}
      subtitle={t(isLinked ? "images.linked" : "images.unlinked")}
      headerActions={
        <>
          <IconButton icon={Scan} label={t("images.fit")} onPress={fitImages} />
          <IconButton
            icon={isLinked ? Link : Unlink}
            label={t("images.link")}
            isOn={isLinked}
            onPress={() => setIsLinked(!isLinked)}
          />
        </>
      }
      panel={<ChangeSummary {...changeProps} />}
      details={
        <>
          <ChangeTables {...changeProps} />
          {notes.map((note) => (
            <Banner key={note} tone="warning" message={note} />
          ))}
          <SwitchRow title={t("images.showMeasurements")} isOn={hasOverlay} onChange={setHasOverlay} />
        </>
      }
    >
      <View
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={[styles.panes, { flexDirection }]}
      >
        {renderPane(0)}
        {renderPane(1)}
      </View>
      {adjustedIndex !== null && (
        <View style={adjustedIndex === 0 ? styles.overSecondPane : styles.overFirstPane}>
          <DisplayControls filePath={pair[adjustedIndex].filePath} />
        </View>
      )}
    </CanvasScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: spacing.xxs },
  pane: { flex: 1 },
  paneHeader: { flexDirection: "row", alignItems: "center" },
  // The controls of one image float over the other, so that their effect stays visible.
  overFirstPane: { position: "absolute", top: sizes.header, left: spacing.sm },
  overSecondPane: { position: "absolute", bottom: spacing.sm, right: spacing.sm },
});
