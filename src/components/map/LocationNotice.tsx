import Globe from 'lucide-react-native/icons/globe';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Satellite from 'lucide-react-native/icons/satellite';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {colors} from '@/constants/theme';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useLocationStatus} from '@/hooks/useLocation';

import {AppText} from '../AppText';
import {LocationActions} from './LocationActions';

const ICONS = {
  undetermined: MapPin,
  denied: LocateOff,
  blocked: LocateOff,
  approximate: LocateOff,
  disabled: LocateOff,
  waiting: Satellite,
  outside: Globe,
};

const MISSING_PERMISSION_STATUSES: string[] = [
  'denied',
  'blocked',
  'approximate',
];

interface LocationNoticeProps {
  /** Replaces the explanation of a missing permission, which speaks of measuring. */
  permissionMessage?: string;
}

/** Says why there is no usable position, with the way out. Empty when there is one. */
export function LocationNotice({permissionMessage}: LocationNoticeProps) {
  const {t} = useTranslation();
  const status = useLocationStatus();
  const isHidden = status === 'ready' || status === 'checking';
  useAnnouncement(isHidden ? null : t(`map.location.${status}.title`));

  if (isHidden) {
    return null;
  }
  const Icon = ICONS[status];
  const message =
    permissionMessage && MISSING_PERMISSION_STATUSES.includes(status)
      ? permissionMessage
      : t(`map.location.${status}.message`);
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <View className="h-10 w-10 items-center justify-center rounded-full bg-brand-10">
          <Icon size={20} color={colors.brand[60]} />
        </View>
        <View className="flex-1 gap-0.5">
          <AppText variant="strong" role="heading">
            {t(`map.location.${status}.title`)}
          </AppText>
          <AppText variant="secondary">{message}</AppText>
        </View>
      </View>
      <LocationActions status={status} />
    </View>
  );
}
