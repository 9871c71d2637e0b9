import { createContext, useContext, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

/** The views of a form's fields by field name, in screen order. */
export const FieldAnchorContext = createContext<Map<string, View | null> | null>(null);

interface FieldAnchorProps {
  name: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Registers the view that the form scrolls to when the field `name` is invalid. */
export function FieldAnchor({ name, style, children }: FieldAnchorProps): ReactElement {
  const anchors = useContext(FieldAnchorContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    anchors?.set(name, viewRef.current);
    return () => void anchors?.delete(name);
  }, [anchors, name]);

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      {children}
    </View>
  );
}
