import {useTranslation} from 'react-i18next';

import {MissingItem} from '@/components/MissingItem';
import {useItem} from '@/hooks/useItem';
import type {ScreenProps} from '@/navigation/routeParams';

import {SubmitForm} from './components/SubmitForm';

export function SubmitScreen({route: {params}}: ScreenProps<'Submit'>) {
  const {t} = useTranslation();
  const item = useItem(params.itemId);
  return item ? (
    <SubmitForm item={item} params={params} />
  ) : (
    <MissingItem title={t('delivery.submit.title')} />
  );
}
