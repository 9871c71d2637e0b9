import DraftingCompass from "lucide-react-native/icons/drafting-compass";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/icon-button";
import { MenuSheet, type MenuItem } from "../../../components/modals/menu-sheet";
import { useAppNavigation } from "../../../navigation/routes";
import type { Measurement } from "../../measurement/domain/measurement";
import { getMeasurementTitle } from "../../measurement/domain/measurement-text";
import type { CaseContents } from "../../report/domain/case-contents";
import { useDeleteMeasurement } from "../hooks/use-delete-measurement";

interface MeasurementMenuProps {
  measurement: Measurement;
  contents: CaseContents;
  onOpen: () => void;
}

export function MeasurementMenu({ measurement, contents, onOpen }: MeasurementMenuProps): ReactElement {
  const { t, i18n } = useTranslation("caseDetail");
  const navigation = useAppNavigation();
  const deleteMeasurement = useDeleteMeasurement(measurement, contents);
  const [isOpen, setIsOpen] = useState(false);
  const caseId = contents.caseRecord.id;
  const measurementId = measurement.id;
  const isResult = measurement.role !== "practice";

  const items: (MenuItem | false)[] = [
    isResult && { icon: Pencil, title: t("measurements.edit"), onPress: onOpen },
    isResult &&
      measurement.tool === "coronalLimb" && {
        icon: DraftingCompass,
        title: t("measurements.plan"),
        onPress: () => navigation.navigate("Planner", { caseId, measurementId }),
      },
    isResult && {
      icon: GraduationCap,
      title: t("measurements.reference"),
      onPress: () => navigation.navigate("ReferenceValues", { measurementId }),
    },
    { icon: Trash, title: t("measurements.delete"), isDestructive: true, onPress: deleteMeasurement },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t("measurements.actions")} onPress={() => setIsOpen(true)} />
      <MenuSheet
        title={getMeasurementTitle(measurement, i18n)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={items.filter((item) => item !== false)}
      />
    </>
  );
}
