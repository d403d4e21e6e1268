import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {useState} from 'react';

/**
 * A FlashList that remounts, and so scrolls to the top, when `data` shrinks.
 * FlashList 2.3 throws when a layout event arrives for an index that was removed:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function VirtualList<Row>(props: FlashListProps<Row>) {
  const rowCount = props.data?.length ?? 0;
  const [last, setLast] = useState({rowCount, key: 0});
  const key = rowCount < last.rowCount ? last.key + 1 : last.key;
  if (rowCount !== last.rowCount) {
    setLast({rowCount, key});
  }
  return <FlashList key={key} {...props} />;
}
