import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Keyboard from "lucide-react-native/icons/keyboard";
import Pencil from "lucide-react-native/icons/pencil";
import StickyNote from "lucide-react-native/icons/sticky-note";
import Target from "lucide-react-native/icons/target";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet, type MenuItem } from "../../../components/modals/menu-sheet";
import { useAppNavigation } from "../../../navigation/routes";
import type { Measurement } from "../../measurement/domain/measurement";
import { getMeasurementTitle } from "../../measurement/domain/measurement-text";
import { listGroupMembers } from "../domain/image-records";
import { useMeasurementCommands } from "../hooks/use-measurement-commands";
import { useImageRecords, useWorkspaceActions } from "../hooks/use-workspace";
import { NoteSheet } from "./note-sheet";

interface MeasurementMenuProps {
  measurement: Measurement;
  isOpen: boolean;
  onClose: () => void;
}

export function MeasurementMenu({ measurement, ...sheetProps }: MeasurementMenuProps): ReactElement {
  const { t, i18n } = useTranslation("workspace");
  const { navigate } = useAppNavigation();
  const { editSnapshot } = useWorkspaceActions();
  const { updateMeasurement, deleteMeasurements } = useMeasurementCommands();
  const members = listGroupMembers(useImageRecords().measurements, measurement);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const { id, note, isHidden } = measurement;
  const isReference = measurement.role === "reference";

  const items: MenuItem[] = [
    { icon: Pencil, title: t("menu.edit"), onPress: () => editSnapshot({ drafts: members, selectedId: id }) },
    {
      icon: StickyNote,
      title: t(note === null ? "note.add" : "note.edit"),
      onPress: () => setIsEditingNote(true),
    },
    {
      icon: isHidden ? Eye : EyeOff,
      title: t(isHidden ? "menu.show" : "menu.hide"),
      onPress: () => updateMeasurement(measurement, { isHidden: !isHidden }),
    },
    isReference
      ? { icon: Target, title: t("practice.start"), onPress: () => navigate("Practice", { referenceId: id }) }
      : {
          icon: Keyboard,
          title: t("menu.referenceValues"),
          onPress: () => navigate("ReferenceValues", { measurementId: id }),
        },
    {
      icon: GraduationCap,
      title: t(isReference ? "menu.markOwn" : "menu.markReference"),
      onPress: () => updateMeasurement(measurement, { role: isReference ? "own" : "reference" }),
    },
    {
      icon: Trash,
      title: t("menu.delete"),
      isDestructive: true,
      onPress: () => deleteMeasurements([measurement]),
    },
  ];
  if (members.length > 1) {
    items.push({
      icon: Trash,
      title: t("menu.deletePass"),
      isDestructive: true,
      onPress: () => deleteMeasurements(members),
    });
  }

  return (
    <>
      <MenuSheet {...sheetProps} title={getMeasurementTitle(measurement, i18n)} items={items} />
      {isEditingNote && <NoteSheet measurement={measurement} onClosed={() => setIsEditingNote(false)} />}
    </>
  );
}
