import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';

const FREE = { disabled: true };

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'maintainVisibleContentPosition' | 'keyboardShouldPersistTaps' | 'tabIndex'
> & { ref: Ref<FlashListRef<Item>> };

/** Props for a searched list, which would otherwise keep its scroll offset when it is filtered. */
export function useListReset<Item>(subject: string | undefined): ListProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  return {
    ref,
    maintainVisibleContentPosition: FREE,
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
  };
}
