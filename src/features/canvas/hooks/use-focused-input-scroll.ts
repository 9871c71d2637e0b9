import { useCallback, useEffect, useRef, type RefObject } from "react";
import { Keyboard, TextInput, type ScrollView, type View } from "react-native";
import { spacing } from "../../../theme/tokens";

interface FocusedInputScroll {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  /** Pass it as the scroll view's `onLayout`. */
  revealFocusedInput: () => void;
}

/** Leaves room for the field's label. */
const TOP_MARGIN = spacing.xl;

/**
 * Keeps the focused field in view when the keyboard shrinks its scroll view. The layout changes before
 * `keyboardDidShow` on iOS, and after it on Android.
 */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, top) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top - TOP_MARGIN), animated: false });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return { scrollRef, contentRef, revealFocusedInput };
}
