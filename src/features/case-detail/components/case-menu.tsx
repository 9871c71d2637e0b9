import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Trash from "lucide-react-native/icons/trash-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/icon-button";
import { MenuSheet, type MenuItem } from "../../../components/modals/menu-sheet";
import { useStorage } from "../../../core/storage/storage-context";
import { useCommand } from "../../../hooks/use-command";
import { useAppNavigation } from "../../../navigation/routes";
import { closeCase, reopenCase } from "../../cases/data/case-commands";
import type { Case } from "../../cases/domain/case";
import { useDeleteCase } from "../../cases/hooks/use-delete-case";

export function CaseMenu({ caseRecord }: { caseRecord: Case }): ReactElement {
  const { t } = useTranslation(["caseDetail", "cases"]);
  const storage = useStorage();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const closeCommand = useCommand(() => closeCase(storage, caseRecord.id));
  const reopenCommand = useCommand(() => reopenCase(storage, caseRecord.id));
  const deleteCase = useDeleteCase(caseRecord, () => navigation.popTo("CaseLibrary"));

  const statusItem: MenuItem =
    caseRecord.status === "closed"
      ? {
          icon: ArchiveRestore,
          title: t("menu.reopen"),
          description: t("menu.reopenDescription"),
          onPress: reopenCommand.runCommand,
        }
      : {
          icon: Archive,
          title: t("menu.close"),
          description: t("menu.closeDescription"),
          onPress: closeCommand.runCommand,
        };
  const deleteItem: MenuItem = {
    icon: Trash,
    title: t("cases:deletion.confirm"),
    isDestructive: true,
    onPress: deleteCase,
  };

  return (
    <>
      <IconButton icon={Ellipsis} label={t("menu.title")} onPress={() => setIsOpen(true)} />
      <MenuSheet
        title={caseRecord.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={[statusItem, deleteItem]}
      />
    </>
  );
}
