import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hash from 'lucide-react-native/icons/hash';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/IconButton';
import {MenuSheet} from '@/components/modals/MenuSheet';
import {useDisclosure} from '@/hooks/useDisclosure';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import type {LocalItem} from '@/sync/item';

import {useCopy} from '../useCopy';
import {DeleteItemSheet} from './DeleteItemSheet';

export function ItemMenu({item}: {item: LocalItem}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const menu = useDisclosure();
  const deleteSheet = useDisclosure();
  const {copyCoordinates, copyId} = useCopy(item);

  return (
    <>
      <IconButton
        variant="floating"
        icon={Ellipsis}
        accessibilityLabel={t('items.detail.more')}
        onPress={menu.open}
      />
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={item.name}
        actions={[
          {
            icon: Pencil,
            title: t('common.edit'),
            onPress: () => navigation.navigate('ItemForm', {itemId: item.id}),
          },
          {
            icon: Copy,
            title: t('items.detail.copyCoordinates'),
            onPress: copyCoordinates,
          },
          {icon: Hash, title: t('items.detail.copyId'), onPress: copyId},
          {
            icon: Trash,
            title: t('common.delete'),
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      {deleteSheet.isOpen && (
        <DeleteItemSheet item={item} onClose={deleteSheet.close} />
      )}
    </>
  );
}
