import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import {locationPermissionAtom, type LocationStatus} from '@/atoms/location';
import {useServices} from '@/services';

import {Button} from '../Button';

export function LocationActions({status}: {status: LocationStatus}) {
  const {t} = useTranslation();
  const {locationPermission} = useServices();
  const setPermission = useSetAtom(locationPermissionAtom);
  const requestPermission = () =>
    locationPermission.request().then(setPermission);
  const settingsLabel = t('map.location.openSettings');

  return match(status)
    .with('undetermined', () => (
      <Button label={t('map.location.allow')} onPress={requestPermission} />
    ))
    .with('denied', 'approximate', () => (
      <View>
        <Button
          label={t(
            status === 'denied'
              ? 'map.location.allow'
              : 'map.location.allowPrecise',
          )}
          onPress={requestPermission}
        />
        <Button
          variant="text"
          label={settingsLabel}
          onPress={locationPermission.openSettings}
        />
      </View>
    ))
    .with('blocked', () => (
      <Button label={settingsLabel} onPress={locationPermission.openSettings} />
    ))
    .with('disabled', () => (
      <Button
        label={settingsLabel}
        onPress={locationPermission.openLocationSettings}
      />
    ))
    .otherwise(() => null);
}
