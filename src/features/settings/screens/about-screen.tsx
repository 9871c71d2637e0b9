import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import appConfig from "../../../../app.json";
import packageManifest from "../../../../package.json";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { Icon, type IconComponent } from "../../../components/icon";
import { ListRow } from "../../../components/list-row";
import { RowGroup } from "../../../components/row-group";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { ScrollBody } from "../../../components/scroll-body";
import type { ScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme/tokens";

interface StatementProps {
  icon: IconComponent;
  title: string;
  text: string;
}

function Statement({ icon, title, text }: StatementProps): ReactElement {
  return (
    <Card>
      <View style={styles.statementTitleRow}>
        <Icon icon={icon} color="primary" />
        <AppText role="heading" aria-level={2} variant="section" style={styles.statementTitle}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{text}</AppText>
    </Card>
  );
}

export default function AboutScreen({ navigation }: ScreenProps<"About">): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <Screen header={<ScreenHeader title={t("about.title")} />}>
      <ScrollBody>
        <View style={styles.identity}>
          <AppText variant="title">{appConfig.displayName}</AppText>
          <AppText color="textMuted" selectable>
            {t("about.version", { version: packageManifest.version })}
          </AppText>
        </View>
        <Statement
          icon={Stethoscope}
          title={t("about.intendedUse.title")}
          text={t("about.intendedUse.text")}
        />
        <Statement icon={ShieldCheck} title={t("about.privacy.title")} text={t("about.privacy.text")} />
        <RowGroup>
          <ListRow
            icon={Scale}
            title={t("licenses.title")}
            description={t("licenses.description")}
            onPress={() => navigation.navigate("Licenses")}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.md },
  statementTitleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  statementTitle: { flex: 1 },
});
