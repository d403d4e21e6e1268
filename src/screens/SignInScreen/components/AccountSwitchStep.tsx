import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useStackNavigation} from '@/hooks/useStackNavigation';

interface AccountSwitchStepProps {
  /** The address of the account that is signed in now. */
  email: string;
  onConfirm: () => void;
}

export function AccountSwitchStep({email, onConfirm}: AccountSwitchStepProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ScreenFrame
      title={t('account.signIn.title')}
      footer={
        <>
          <Button
            label={t('account.link.switchCancel')}
            onPress={() => navigation.goBack()}
          />
          <Button
            variant="text"
            label={t('account.link.switchConfirm')}
            onPress={onConfirm}
          />
        </>
      }>
      <EmptyState
        icon={UserRound}
        title={t('account.link.switchTitle')}
        message={t('account.link.switchMessage', {email})}
      />
    </ScreenFrame>
  );
}
