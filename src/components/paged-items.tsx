import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./button";

const PAGE_SIZE = 24;

interface PagedItemsProps<Item> {
  items: readonly Item[];
  initialCount: number;
  children: (visibleItems: readonly Item[]) => ReactNode;
}

/** Renders the first items of a list inside a scrolling screen, with a button that reveals more. */
export function PagedItems<Item>({ items, initialCount, children }: PagedItemsProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(PAGE_SIZE, items.length - visibleCount);
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {nextCount > 0 && (
        <Button
          variant="link"
          icon={ChevronDown}
          label={t("showMore", { itemCount: nextCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
