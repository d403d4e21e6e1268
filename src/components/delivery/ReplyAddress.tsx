import {useTranslation} from 'react-i18next';

import {useSession} from '@/hooks/useSession';
import {useStackNavigation} from '@/hooks/useStackNavigation';

import {AppText} from '../AppText';
import {Notice} from '../Notice';

/** Names the account's address. An unconfirmed one may be mistyped, so it can be changed. */
export function ReplyAddress({purpose}: {purpose: 'replies' | 'pdf'}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {user} = useSession();
  if (!user) {
    return null;
  }
  const message = t(`delivery.address.${purpose}`, {email: user.email});
  if (user.isEmailConfirmed) {
    return <AppText variant="secondary">{message}</AppText>;
  }
  return (
    <Notice
      tone="neutral"
      message={`${message} ${t('delivery.address.unconfirmed')}`}
      action={{
        label: t('delivery.address.change'),
        onPress: () => navigation.navigate('ChangeEmail'),
      }}
    />
  );
}
