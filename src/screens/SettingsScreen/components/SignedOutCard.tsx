import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {useStackNavigation} from '@/hooks/useStackNavigation';

export function SignedOutCard() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Card className="mb-2 gap-1 bg-brand-10">
      <AppText variant="strong" role="heading">
        {t('account.settings.signedOutTitle')}
      </AppText>
      <AppText variant="secondary" className="text-gray-70">
        {t('account.settings.signedOutMessage')}
      </AppText>
      <Button
        isCompact
        className="mt-2"
        label={t('common.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Card>
  );
}
