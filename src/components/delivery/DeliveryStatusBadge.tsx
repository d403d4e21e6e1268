import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';

import type {DeliveryStatus} from '@/generated';

import {Badge} from '../Badge';

const APPEARANCES = {
  queued: {icon: Clock, tone: 'warning'},
  sent: {icon: CircleCheck, tone: 'success'},
  failed: {icon: CircleAlert, tone: 'error'},
} as const;

export function DeliveryStatusBadge({status}: {status: DeliveryStatus}) {
  const {t} = useTranslation();
  return (
    <Badge label={t(`delivery.status.${status}`)} {...APPEARANCES[status]} />
  );
}
