import Pointer from 'lucide-react-native/icons/pointer';
import {useTranslation} from 'react-i18next';

import {useAnnouncement} from '@/hooks/useAnnouncement';

import {MapPill} from '../map/MapPill';

export function DigitizeHint() {
  const {t} = useTranslation();
  useAnnouncement(t('measure.digitizeHint'));

  return <MapPill icon={Pointer} label={t('measure.digitizeHint')} />;
}
