import LocateOff from 'lucide-react-native/icons/locate-off';
import {useTranslation} from 'react-i18next';

import {LocationActions} from '@/components/map/LocationActions';
import {LocationNotice} from '@/components/map/LocationNotice';
import {Notice} from '@/components/Notice';
import {useLocationStatus} from '@/hooks/useLocation';

/** The shared notice explains a missing permission in terms of measuring, so this replaces it. */
export function NoPositionPanel() {
  const {t} = useTranslation();
  const status = useLocationStatus();

  if (status !== 'denied' && status !== 'blocked' && status !== 'approximate') {
    return <LocationNotice />;
  }
  return (
    <>
      <Notice
        tone="error"
        icon={LocateOff}
        title={t(`map.location.${status}.title`)}
        message={t('find.directions.needsLocation')}
      />
      <LocationActions status={status} />
    </>
  );
}
