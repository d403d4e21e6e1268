import CloudOff from 'lucide-react-native/icons/cloud-off';
import Footprints from 'lucide-react-native/icons/footprints';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {Notice} from '@/components/Notice';
import {translateReasonCode} from '@/i18n/translateReasonCode';

import type {RoadGuidance} from '../useRoadRoute';

/** Says why a far target has a straight line instead of a road. */
export function RouteNotice({road}: {road: RoadGuidance}) {
  const {t} = useTranslation();
  return match(road)
    .with({status: 'loading'}, () => (
      <Notice
        tone="neutral"
        icon={Route}
        message={t('find.directions.routeLoading')}
      />
    ))
    .with({status: 'final_leg'}, () => (
      <Notice icon={Footprints} message={t('find.directions.finalLeg')} />
    ))
    .with({status: 'offline'}, () => (
      <Notice
        tone="warning"
        icon={CloudOff}
        message={t('find.directions.routeOffline')}
      />
    ))
    .with({status: 'failed'}, ({reasonCode, retry}) => (
      <Notice
        tone="warning"
        icon={RouteOff}
        message={translateReasonCode(t, reasonCode)}
        action={
          reasonCode === 'route_not_found'
            ? undefined
            : {label: t('common.retry'), onPress: retry}
        }
      />
    ))
    .with({status: 'driving'}, () => null)
    .exhaustive();
}
