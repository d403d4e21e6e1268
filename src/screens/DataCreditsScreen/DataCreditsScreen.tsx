import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Satellite from 'lucide-react-native/icons/satellite';
import Type from 'lucide-react-native/icons/type';
import {useTranslation} from 'react-i18next';

import {InfoScreenFrame} from '@/components/account/InfoScreenFrame';

const SECTIONS = [
  {key: 'boundaries', icon: MapIcon},
  {key: 'grid', icon: Grid3x3},
  {key: 'roads', icon: Route},
  {key: 'townHalls', icon: Landmark},
  {key: 'imagery', icon: Satellite},
  {key: 'design', icon: Type},
] as const;

export function DataCreditsScreen() {
  const {t} = useTranslation();

  return (
    <InfoScreenFrame
      title={t('account.about.credits.title')}
      sections={SECTIONS.map(({key, icon}) => ({
        icon,
        title: t(`account.about.credits.${key}.title`),
        text: t(`account.about.credits.${key}.text`),
      }))}
    />
  );
}
