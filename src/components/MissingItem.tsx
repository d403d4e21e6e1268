import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';

import {useStackNavigation} from '@/hooks/useStackNavigation';

import {EmptyState} from './EmptyState';
import {ScreenFrame} from './ScreenFrame';

/** Replaces a screen whose item was deleted or belongs to another account. */
export function MissingItem({title}: {title: string}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ScreenFrame title={title}>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('items.missing.title')}
        message={t('items.missing.message')}
        action={{
          label: t('items.missing.action'),
          onPress: () => navigation.popToTop(),
        }}
      />
    </ScreenFrame>
  );
}
