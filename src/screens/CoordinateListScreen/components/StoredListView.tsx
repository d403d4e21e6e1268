import {formatStereo70Point, getPointLabel} from '@hotar/core';
import Navigation from 'lucide-react-native/icons/navigation';
import Trash from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getReasonCode} from '@/api/reasonCode';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {MissingItem} from '@/components/MissingItem';
import {IconButton} from '@/components/IconButton';
import {ConfirmSheet} from '@/components/modals/ConfirmSheet';
import {ScreenFrame} from '@/components/ScreenFrame';
import {VirtualList} from '@/components/VirtualList';
import {useCoordinateLists} from '@/hooks/useCoordinateLists';
import {useDisclosure} from '@/hooks/useDisclosure';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useToast} from '@/hooks/useToast';
import {translateReasonCode} from '@/i18n/translateReasonCode';
import {useLanguage} from '@/i18n/useLanguage';
import type {CoordinateList} from '@/sync/coordinateListStore';

import {ListPreview} from './ListPreview';

export function StoredListView({list}: {list: CoordinateList | undefined}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const {removeList} = useCoordinateLists();
  const {showErrorToast} = useToast();
  const deleteSheet = useDisclosure();

  if (!list) {
    return <MissingItem title={t('find.list.title')} />;
  }

  const deleteList = () => {
    deleteSheet.close();
    try {
      removeList(list.id);
      navigation.goBack();
    } catch (error) {
      showErrorToast(translateReasonCode(t, getReasonCode(error)));
    }
  };

  return (
    <ScreenFrame
      isScrollable={false}
      title={t('find.list.title')}
      headerTrailing={
        <IconButton
          icon={Trash}
          accessibilityLabel={t('find.list.delete')}
          onPress={deleteSheet.open}
        />
      }
      footer={
        <Button
          icon={Navigation}
          label={t('common.go')}
          onPress={() =>
            navigation.navigate('Directions', {
              target: {type: 'list', listId: list.id},
            })
          }
        />
      }>
      <VirtualList
        data={list.points}
        extraData={language}
        ListHeaderComponent={
          <View className="gap-3 px-5 pb-3 pt-2">
            <ListPreview pointList={list} title={list.name} />
            <AppText variant="secondary">{t('find.list.storedHint')}</AppText>
          </View>
        }
        renderItem={({item: point, index}) => (
          <View
            accessible
            className="mx-5 flex-row items-center justify-between gap-3 border-t border-gray-20 py-3">
            <AppText variant="strong" className="max-w-[35%]">
              {getPointLabel(list.points, index)}
            </AppText>
            <AppText
              variant="secondary"
              isNumeric
              className="shrink text-right text-gray-90">
              {formatStereo70Point(point, language)}
            </AppText>
          </View>
        )}
      />
      <ConfirmSheet
        isDestructive
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        onConfirm={deleteList}
        title={t('find.list.deleteTitle', {name: list.name})}
        message={t('find.list.deleteMessage')}
        confirmLabel={t('common.delete')}
      />
    </ScreenFrame>
  );
}
