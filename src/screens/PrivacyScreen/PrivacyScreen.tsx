import Building2 from 'lucide-react-native/icons/building-2';
import Eye from 'lucide-react-native/icons/eye';
import Landmark from 'lucide-react-native/icons/landmark';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';

import {InfoScreenFrame} from '@/components/account/InfoScreenFrame';

const SECTIONS = [
  {key: 'location', icon: LocateFixed},
  {key: 'account', icon: UserRound},
  {key: 'visibility', icon: Eye},
  {key: 'request', icon: Landmark},
  {key: 'providers', icon: Building2},
  {key: 'control', icon: ShieldCheck},
] as const;

export function PrivacyScreen() {
  const {t} = useTranslation();

  return (
    <InfoScreenFrame
      title={t('account.about.privacy.title')}
      sections={SECTIONS.map(({key, icon}) => ({
        icon,
        title: t(`account.about.privacy.${key}.title`),
        text: t(`account.about.privacy.${key}.text`),
      }))}
    />
  );
}
