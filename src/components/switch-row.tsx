import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../theme/surface";
import { radii } from "../theme/tokens";
import { ListRow, type ListRowProps } from "./list-row";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "description" | "icon" | "isDisabled"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch, so that its whole width is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={indicator}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { width: 50, padding: 4, borderRadius: radii.pill, backgroundColor: palette.track },
  trackOn: { alignItems: "flex-end", backgroundColor: palette.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: palette.textMuted },
  thumbOn: { backgroundColor: palette.onPrimary },
}));
