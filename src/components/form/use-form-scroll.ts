import { useCallback, useEffect, useRef, type RefObject } from "react";
import { Keyboard, TextInput, type ScrollView, type View } from "react-native";

/** Keeps a field's label and the end of the previous field in view. */
const SCROLL_MARGIN = 48;

type MeasurableView = Pick<View, "measureLayout">;

interface FormScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** The view inside the scroll view that contains every field. */
  contentRef: RefObject<View | null>;
  scrollToView: (view: MeasurableView | null | undefined) => void;
}

/** Scrolls to a field on request, and to the focused input when the keyboard has opened. */
export function useFormScroll(): FormScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback<FormScroll["scrollToView"]>((view) => {
    if (contentRef.current === null) return;
    view?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) }),
    );
  }, []);

  useEffect(() => {
    // The keyboard shrinks the scroll view, which can leave the focused input outside it.
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollToView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollToView]);

  return { scrollRef, contentRef, scrollToView };
}
