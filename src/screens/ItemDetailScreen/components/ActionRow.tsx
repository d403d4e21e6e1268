import Download from 'lucide-react-native/icons/download';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ExportSheet} from '@/components/modals/ExportSheet';
import {PublishSheet} from '@/components/modals/PublishSheet';
import {useDisclosure} from '@/hooks/useDisclosure';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useItemActions} from '@/hooks/useItemActions';
import {useRequireAccount} from '@/hooks/useRequireAccount';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useToast} from '@/hooks/useToast';
import type {LocalItem} from '@/sync/item';

import {RoundAction} from './RoundAction';

/** A point has Go as its main action, and cannot be public. */
export function ActionRow({item}: {item: LocalItem}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const requireAccount = useRequireAccount();
  const runGuarded = useGuardedAction();
  const {updateItem} = useItemActions();
  const {showToast} = useToast();
  const exportSheet = useDisclosure();
  const publishSheet = useDisclosure();
  const itemId = item.id;
  const isParcel = item.kind === 'parcel';

  function makePrivate() {
    updateItem(item, {visibility: 'private'});
    showToast(t('items.detail.madePrivate'));
  }

  return (
    <View className="flex-row">
      {isParcel && (
        <RoundAction
          icon={Navigation}
          label={t('common.go')}
          onPress={() =>
            navigation.navigate('Directions', {target: {type: 'item', itemId}})
          }
        />
      )}
      <RoundAction
        icon={Mail}
        label={t('items.detail.share')}
        onPress={() =>
          requireAccount(() => navigation.navigate('Share', {itemId}))
        }
      />
      <RoundAction
        icon={Download}
        label={t('items.detail.export')}
        onPress={exportSheet.open}
      />
      {isParcel && item.visibility === 'private' && (
        <RoundAction
          icon={Globe}
          label={t('items.detail.makePublic')}
          onPress={publishSheet.open}
        />
      )}
      {isParcel && item.visibility === 'public' && (
        <RoundAction
          icon={Lock}
          label={t('items.detail.makePrivate')}
          onPress={() => runGuarded(makePrivate)}
        />
      )}
      {!isParcel && (
        <RoundAction
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => navigation.navigate('ItemForm', {itemId})}
        />
      )}
      <ExportSheet
        items={[item]}
        isOpen={exportSheet.isOpen}
        onClose={exportSheet.close}
      />
      <PublishSheet
        item={item}
        isOpen={publishSheet.isOpen}
        onClose={publishSheet.close}
      />
    </View>
  );
}
