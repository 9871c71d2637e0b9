import Check from "lucide-react-native/icons/check";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../icon";
import { ListRow, type ListRowProps } from "../list-row";
import { BottomSheet, type BottomSheetProps } from "./bottom-sheet";

/** An item with `isChecked` defined is a radio button. */
export type MenuItem = Omit<ListRowProps, "trailing" | "role">;

interface MenuSheetProps extends Pick<BottomSheetProps, "title" | "isOpen" | "onClose"> {
  items: readonly MenuItem[];
}

/** A sheet of actions or options. The pressed item runs after the sheet has left the screen. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  const [pressedItem, setPressedItem] = useState<MenuItem | null>(null);

  function selectItem(item: MenuItem): void {
    setPressedItem(item);
    sheetProps.onClose();
  }

  function runPressedItem(): void {
    setPressedItem(null);
    pressedItem?.onPress();
  }

  return (
    <BottomSheet {...sheetProps} onClosed={runPressedItem}>
      <View>
        {items.map((item, index) => (
          <ListRow
            key={index}
            {...item}
            role={item.isChecked === undefined ? "button" : "radio"}
            trailing={item.isChecked ? <Icon icon={Check} color="primary" /> : null}
            onPress={() => selectItem(item)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
