import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { createStylesHook } from "../theme/surface";
import { spacing } from "../theme/tokens";
import { Card } from "./card";

/** A card of rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { gap: spacing.xxs, paddingVertical: spacing.xxs },
  divider: { height: 1, backgroundColor: palette.divider },
}));
