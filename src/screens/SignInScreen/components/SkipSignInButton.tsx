import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {useStackNavigation} from '@/hooks/useStackNavigation';

export function SkipSignInButton() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Button
      variant="text"
      className="-mb-2"
      label={t('account.signIn.skip')}
      onPress={() => navigation.goBack()}
    />
  );
}
