import {FlashList} from '@shopify/flash-list';
import type {ComponentProps} from 'react';
import {ListCell} from './ListCell';

/** A list that mounts only the rows near the screen, and reuses them as it scrolls. */
export function LongList<Item>(props: ComponentProps<typeof FlashList<Item>>) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      // A new first row or a new search must show from the top.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
