import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FocusedDoubleTapGuard} from '@/components/FocusedDoubleTapGuard';
import {FocusedStatusBar} from '@/components/FocusedStatusBar';
import {MissingItem} from '@/components/MissingItem';
import {PublishSheet} from '@/components/modals/PublishSheet';
import {VirtualList} from '@/components/VirtualList';
import {useDisclosure} from '@/hooks/useDisclosure';
import {useItem} from '@/hooks/useItem';
import type {ScreenProps} from '@/navigation/routeParams';

import {CoordinateRow} from './components/CoordinateRow';
import {CopyCoordinatesButton} from './components/CopyCoordinatesButton';
import {ItemMap} from './components/ItemMap';
import {ItemOverview} from './components/ItemOverview';
import {MainAction} from './components/MainAction';

const CONTENT_STYLE = {paddingHorizontal: 20, paddingBottom: 8};

/** By default the list would scroll to hold its rows still when a notice appears above them. */
const SCROLL_ANCHORING = {disabled: true};

export function ItemDetailScreen({route}: ScreenProps<'ItemDetail'>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const item = useItem(route.params.itemId);
  // Held here, because the item is missing between a sign-in and its move into the account.
  const invitation = useDisclosure(route.params.showPublishInvitation);

  if (!item) {
    return <MissingItem title={t('items.detail.title')} />;
  }
  return (
    <View className="flex-1 bg-white" style={{paddingBottom: insets.bottom}}>
      <FocusedStatusBar barStyle="light-content" />
      <ItemMap item={item} />
      <View className="-mt-5 flex-1 overflow-hidden rounded-t-2xl bg-white">
        <VirtualList
          data={item.vertices}
          keyExtractor={vertex => String(vertex.seq)}
          renderItem={({item: vertex}) => <CoordinateRow vertex={vertex} />}
          ListHeaderComponent={<ItemOverview item={item} />}
          ListFooterComponent={<CopyCoordinatesButton item={item} />}
          contentContainerStyle={CONTENT_STYLE}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
        />
      </View>
      <View className="border-t border-gray-20 px-5 py-3">
        <MainAction item={item} />
      </View>
      <PublishSheet
        item={item}
        isOpen={invitation.isOpen}
        onClose={invitation.close}
      />
      <FocusedDoubleTapGuard />
    </View>
  );
}
