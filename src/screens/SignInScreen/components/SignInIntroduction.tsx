import CloudCheck from 'lucide-react-native/icons/cloud-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Illustration} from '@/components/Illustration';
import {Notice} from '@/components/Notice';
import {useScaledWindowHeight} from '@/hooks/useScaledWindowHeight';
import {useSession} from '@/hooks/useSession';

/** In dp at the default text size. Lower windows keep their height for the form. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 780;
const MIN_HEIGHT_FOR_PURPOSE = 620;

export function SignInIntroduction() {
  const {t} = useTranslation();
  const {status} = useSession();
  const scaledHeight = useScaledWindowHeight();

  if (status === 'expired') {
    return <Notice tone="warning" message={t('account.signIn.expired')} />;
  }
  if (scaledHeight < MIN_HEIGHT_FOR_PURPOSE) {
    return null;
  }
  return (
    <View className="items-center gap-2">
      {scaledHeight >= MIN_HEIGHT_FOR_ILLUSTRATION && (
        <Illustration icon={CloudCheck} />
      )}
      <AppText className="text-center text-gray-70">
        {t('account.signIn.purpose')}
      </AppText>
    </View>
  );
}
