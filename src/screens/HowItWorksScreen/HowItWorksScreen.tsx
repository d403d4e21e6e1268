import CloudOff from 'lucide-react-native/icons/cloud-off';
import Footprints from 'lucide-react-native/icons/footprints';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import Navigation from 'lucide-react-native/icons/navigation';
import Ruler from 'lucide-react-native/icons/ruler';
import {useTranslation} from 'react-i18next';

import {InfoScreenFrame} from '@/components/account/InfoScreenFrame';

const SECTIONS = [
  {key: 'measure', icon: Footprints},
  {key: 'accuracy', icon: Ruler},
  {key: 'offline', icon: CloudOff},
  {key: 'registration', icon: Landmark},
  {key: 'find', icon: Navigation},
  {key: 'visibility', icon: Globe},
] as const;

export function HowItWorksScreen() {
  const {t} = useTranslation();

  return (
    <InfoScreenFrame
      title={t('account.about.howItWorks.title')}
      sections={SECTIONS.map(({key, icon}) => ({
        icon,
        title: t(`account.about.howItWorks.${key}.title`),
        text: t(`account.about.howItWorks.${key}.text`),
      }))}
    />
  );
}
