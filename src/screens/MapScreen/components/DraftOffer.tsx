import {useTranslation} from 'react-i18next';

import {ListRow} from '@/components/ListRow';
import {ShapeThumbnail} from '@/components/ShapeThumbnail';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import type {Draft} from '@/sync/draft';

export function DraftOffer({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isParcel = draft.kind === 'parcel';
  const name = draft.details.name || t(`map.draft.${draft.kind}`);

  return (
    <ListRow
      title={t('map.draft.continue')}
      subtitle={
        isParcel
          ? `${name} · ${t('common.cornerCount', {count: draft.vertices.length})}`
          : name
      }
      leading={<ShapeThumbnail points={draft.vertices} size={48} />}
      onPress={() =>
        navigation.navigate(isParcel ? 'MeasureParcel' : 'MeasurePoint', {
          draftId: draft.id,
        })
      }
      className="py-0"
    />
  );
}
