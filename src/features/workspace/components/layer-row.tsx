import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListRow, type ListRowProps } from "../../../components/list-row";

/** A list row followed by icon buttons, which stay outside it so that a screen reader reaches each one. */
export function LayerRow({ children, ...rowProps }: ListRowProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ListRow trailing={null} {...rowProps} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center" }, main: { flex: 1 } });
