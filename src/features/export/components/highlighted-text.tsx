import { createContext, useContext, type ComponentProps, type ReactElement } from "react";
import { Text } from "react-native";
import { AppText } from "../../../components/app-text";
import { createStylesHook } from "../../../theme/surface";
import type { TextSplitter } from "../../report/domain/anonymize-text";

/** Null while Anonymise is off. */
export const NearMatchContext = createContext<TextSplitter | null>(null);

type HighlightedTextProps = ComponentProps<typeof AppText> & { children: string };

/** Text that the user wrote, with its near matches highlighted. */
export function HighlightedText({ children, ...textProps }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  const splitText = useContext(NearMatchContext);
  const segments = splitText?.(children).map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} testID="near-match" style={styles.nearMatch}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
  return <AppText {...textProps}>{segments ?? children}</AppText>;
}

const useStyles = createStylesHook((palette) => ({
  nearMatch: {
    color: palette.onWarningTint,
    backgroundColor: palette.warningTint,
    textDecorationLine: "underline",
  },
}));
