import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { ListRow } from "../../../components/list-row";
import { BottomSheet } from "../../../components/modals/bottom-sheet";
import { QueryStateScreen } from "../../../components/query-state";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { createStylesHook } from "../../../theme/surface";
import { sizes, spacing } from "../../../theme/tokens";

interface LicenseEntry {
  name: string;
  /** An SPDX expression. */
  license: string;
  text: string;
}

/** scripts/collect-licenses.mjs writes the file at install time. */
async function loadLicenses(): Promise<LicenseEntry[]> {
  return (await import("../../../generated/licenses.json")).default;
}

function LicenseRow({ name, license, text }: LicenseEntry): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.row}>
      <ListRow title={name} description={license} onPress={() => setIsOpen(true)} />
      <BottomSheet title={name} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {/* A keyboard scrolls the sheet only from a focusable child. */}
        <View tabIndex={0}>
          <AppText variant="caption" color="textSecondary">
            {text}
          </AppText>
        </View>
      </BottomSheet>
    </View>
  );
}

export default function LicensesScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const styles = useStyles();
  const query = useQuery({ queryKey: ["licenses"], queryFn: loadLicenses });

  if (query.data === undefined) return <QueryStateScreen query={query} title={t("licenses.title")} />;
  return (
    <Screen header={<ScreenHeader title={t("licenses.title")} />}>
      <FlatList
        data={query.data}
        keyExtractor={(entry) => entry.name}
        renderItem={({ item }) => <LicenseRow {...item} />}
        initialNumToRender={20}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const useStyles = createStylesHook((palette) => ({
  content: {
    width: "100%",
    maxWidth: sizes.formMaxWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.gutter,
  },
  row: { borderBottomWidth: 1, borderBottomColor: palette.border },
}));
