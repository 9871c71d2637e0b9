import Copy from "lucide-react-native/icons/copy";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Banner } from "../../../components/banner";
import { Card } from "../../../components/card";
import { IconButton } from "../../../components/icon-button";
import { MenuSheet } from "../../../components/modals/menu-sheet";
import { requestConfirmation } from "../../../components/modals/request-choice";
import { showToast } from "../../../components/toast";
import { Touchable } from "../../../components/touchable";
import { joinDetails } from "../../../core/i18n/join-details";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { useStorage } from "../../../core/storage/storage-context";
import { useCommand } from "../../../hooks/use-command";
import { useAppNavigation } from "../../../navigation/routes";
import { radii, spacing } from "../../../theme/tokens";
import { ImageScene } from "../../canvas/components/image-scene";
import { deletePlan, duplicatePlan } from "../data/plan-commands";
import { presentPlan, type PlanPresentation, type PlanRecords } from "../domain/plan-presentation";

const THUMBNAIL_SIZE = 76;
const THUMBNAIL_OVERLAY_SCALE = 0.75;

function PlanCardContent({
  presentation: { description, scenes, kneeRegion },
  measurement,
  image,
}: Pick<PlanRecords, "measurement" | "image"> & { presentation: PlanPresentation }): ReactElement {
  const { t } = useTranslation();
  const shapes = scenes.after.shapes.filter(({ kind }) => kind === "line" || kind === "polygon");
  return (
    <>
      <View aria-hidden style={styles.thumbnail}>
        <ImageScene
          image={image}
          region={kneeRegion}
          layers={scenes.after.layers}
          shapes={shapes}
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          overlayScale={THUMBNAIL_OVERLAY_SCALE}
        />
      </View>
      <View style={styles.text}>
        {description.cuts.map((cut) => (
          <View key={cut.bone}>
            <AppText variant="section">{cut.title}</AppText>
            <AppText>{joinDetails([cut.correction, cut.wedge])}</AppText>
          </View>
        ))}
        <AppText variant="caption" color="textMuted">
          {joinDetails([
            measurement.side && t(`sides.${measurement.side}`),
            t("labels.target", { ns: "osteotomy", value: description.target }),
          ])}
        </AppText>
      </View>
    </>
  );
}

/** A saved plan with its warnings. Its menu opens, duplicates, exports and deletes it. */
export function PlanCard({ plan, measurement, image, age }: PlanRecords): ReactElement {
  const { t, i18n } = useTranslation("osteotomy");
  const formatter = useFormatter();
  const storage = useStorage();
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const presentation = useMemo(
    () => presentPlan({ plan, measurement, image, age }, i18n, formatter),
    [plan, measurement, image, age, i18n, formatter],
  );
  const routeParams = { caseId: plan.caseId, planId: plan.id };
  const openPlan = (): void => navigation.navigate("Planner", routeParams);

  const duplication = useCommand(async () => {
    await duplicatePlan(storage, plan);
    showToast({ tone: "success", message: t("card.duplicated") });
  });

  const deletion = useCommand(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("card.deleteTitle"),
      message: t("card.deleteMessage"),
      confirmLabel: t("card.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await deletePlan(storage, plan);
  });

  const warnings = presentation?.description.warnings ?? [];
  return (
    <Card>
      <View style={styles.row}>
        <Touchable onPress={openPlan} style={styles.summary}>
          {presentation ? (
            <PlanCardContent presentation={presentation} measurement={measurement} image={image} />
          ) : (
            <AppText color="danger" style={styles.text}>
              {t("card.rejected")}
            </AppText>
          )}
        </Touchable>
        <IconButton icon={Ellipsis} label={t("card.actions")} onPress={() => setIsMenuOpen(true)} />
      </View>
      {warnings.length > 0 && <Banner tone="warning" message={warnings.join("\n")} />}
      <MenuSheet
        title={presentation?.description.title ?? t("title")}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          { title: t("card.open"), icon: Pencil, onPress: openPlan },
          { title: t("card.duplicate"), icon: Copy, onPress: duplication.runCommand },
          { title: t("card.export"), icon: Share, onPress: () => navigation.navigate("Export", routeParams) },
          { title: t("card.delete"), icon: Trash, isDestructive: true, onPress: deletion.runCommand },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  thumbnail: { overflow: "hidden", borderRadius: radii.field },
  text: { flex: 1, gap: spacing.xxs },
});
