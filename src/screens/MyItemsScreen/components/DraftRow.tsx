import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {IconButton} from '@/components/IconButton';
import {Touchable} from '@/components/Touchable';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {formatDateTime} from '@/i18n/formatDateTime';
import {useLanguage} from '@/i18n/useLanguage';
import type {Draft} from '@/sync/draft';

import {RowContent} from './RowContent';

interface DraftRowProps {
  draft: Draft;
  onDiscard: (draft: Draft) => void;
}

export function DraftRow({draft, onDiscard}: DraftRowProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const title =
    draft.details.name.trim() || t(`items.draft.unnamed.${draft.kind}`);
  const time = formatDateTime(draft.updatedAt, language);
  const subtitle =
    draft.kind === 'parcel'
      ? `${t('common.cornerCount', {count: draft.vertices.length})} · ${time}`
      : time;

  function continueDraft() {
    const params = {draftId: draft.id};
    if (draft.editedItem) {
      navigation.navigate('ItemForm', params);
    } else {
      navigation.navigate(
        draft.kind === 'parcel' ? 'MeasureParcel' : 'MeasurePoint',
        params,
      );
    }
  }

  return (
    <View className="flex-row items-center">
      <Touchable onPress={continueDraft} className="flex-1 flex-row">
        <RowContent points={draft.vertices} title={title} subtitle={subtitle}>
          <Badge
            icon={Pencil}
            tone="info"
            label={t(
              draft.editedItem
                ? 'items.draft.unsavedChanges'
                : 'items.draft.unfinished',
            )}
          />
        </RowContent>
      </Touchable>
      <IconButton
        icon={Trash}
        className="-mr-3"
        accessibilityLabel={t('items.draft.discardLabel', {name: title})}
        onPress={() => onDiscard(draft)}
      />
    </View>
  );
}
