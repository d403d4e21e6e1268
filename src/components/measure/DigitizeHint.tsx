import Pointer from 'lucide-react-native/icons/pointer';
import {useTranslation} from 'react-i18next';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useLocationStatus} from '@/hooks/useLocation';

import {MapPill} from '../map/MapPill';

export function DigitizeHint() {
  const {t} = useTranslation();
  const label =
    useLocationStatus() === 'ready' ? t('measure.digitizeHint') : null;
  useAnnouncement(label);

  return label && <MapPill icon={Pointer} label={label} />;
}
