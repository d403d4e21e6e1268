import {useTranslation} from 'react-i18next';

import {MissingItem} from '@/components/MissingItem';
import {useItem} from '@/hooks/useItem';
import type {ScreenProps} from '@/navigation/routeParams';

import {ShareForm} from './components/ShareForm';

export function ShareScreen({route: {params}}: ScreenProps<'Share'>) {
  const {t} = useTranslation();
  const item = useItem(params.itemId);
  return item ? (
    <ShareForm item={item} replacedEntryId={params.replacedEntryId} />
  ) : (
    <MissingItem title={t('delivery.share.title')} />
  );
}
