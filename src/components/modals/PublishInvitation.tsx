import {useDisclosure} from '@/hooks/useDisclosure';
import type {Item} from '@/sync/item';

import {PublishSheet} from './PublishSheet';

/** Opens when it mounts, so mount it only after the first save of an item. */
export function PublishInvitation({item}: {item: Item}) {
  const sheet = useDisclosure(
    item.kind === 'parcel' && item.visibility === 'private',
  );

  return (
    <PublishSheet item={item} isOpen={sheet.isOpen} onClose={sheet.close} />
  );
}
