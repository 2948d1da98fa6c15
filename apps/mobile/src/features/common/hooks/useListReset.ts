import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';

const LIST_PROPS = {
  drawDistance: 150,
  keyboardShouldPersistTaps: 'handled',
  maintainVisibleContentPosition: { disabled: true },
  tabIndex: 0,
} satisfies Partial<FlashListProps<unknown>>;

/** Props for a searched list, which would otherwise keep its scroll offset when it is filtered. */
export function useListReset<Item>(
  subject: string | undefined
): typeof LIST_PROPS & { ref: Ref<FlashListRef<Item>> } {
  const ref = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  return { ...LIST_PROPS, ref };
}
