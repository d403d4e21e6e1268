import {useTranslation} from 'react-i18next';

import {useDisclosure} from '@/hooks/useDisclosure';
import {useStackNavigation} from '@/hooks/useStackNavigation';

import {ConfirmSheet} from '../modals/ConfirmSheet';

/** Asks once for each mount, so again at every start of the app. */
export function SessionExpiredSheet({isAllowed}: {isAllowed: boolean}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const sheet = useDisclosure(true);

  return (
    <ConfirmSheet
      isOpen={sheet.isOpen && isAllowed}
      onClose={sheet.close}
      onConfirm={() => {
        sheet.close();
        navigation.navigate('SignIn');
      }}
      title={t('account.expired.title')}
      message={t('account.expired.message')}
      confirmLabel={t('common.signIn')}
      cancelLabel={t('common.notNow')}
    />
  );
}
