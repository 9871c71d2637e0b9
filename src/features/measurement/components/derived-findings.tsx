import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Banner } from "../../../components/banner";
import { spacing } from "../../../theme/tokens";
import type { DerivedFinding } from "../domain/derived-findings";

export function DerivedFindings({ findings }: { findings: readonly DerivedFinding[] }): ReactElement | null {
  if (findings.length === 0) return null;
  return (
    <View style={styles.list}>
      {findings.map(({ key, name, text, isWarning }) =>
        isWarning ? (
          <Banner key={key} tone="warning" message={`${name}. ${text}`} />
        ) : (
          <View key={key} accessible style={styles.row}>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="bodyStrong" style={styles.text}>
              {text}
            </AppText>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.md },
  text: { flexShrink: 1 },
});
