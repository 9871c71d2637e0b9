import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/list-row";
import { RowGroup } from "../../../components/row-group";
import { Section } from "../../../components/section";
import { useAppNavigation } from "../../../navigation/routes";

export function ExportSection({ caseId }: { caseId: string }): ReactElement {
  const { t } = useTranslation("caseDetail");
  const navigation = useAppNavigation();
  return (
    <Section title={t("export.title")}>
      <RowGroup>
        <ListRow
          icon={FileText}
          title={t("export.formats")}
          description={t("export.description")}
          onPress={() => navigation.navigate("Export", { caseId })}
        />
      </RowGroup>
    </Section>
  );
}
