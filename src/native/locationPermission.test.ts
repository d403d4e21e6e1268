import {phone} from '../../test/native/mockDeviceLibraries';

import {Linking} from 'react-native';
import {openSettings, requestLocationAccuracy} from 'react-native-permissions';

import {createMemoryStorage} from '../../dev/fakes';
import {createAndroidLocationPermission} from './androidLocationPermission';
import {iosLocationPermission} from './iosLocationPermission';

describe('on Android', () => {
  const createPermission = () =>
    createAndroidLocationPermission(createMemoryStorage());

  it('remembers a refusal after a restart', async () => {
    const deviceStorage = createMemoryStorage();
    Object.assign(phone, {permission: 'unasked', permissionAnswer: 'denied'});
    await createAndroidLocationPermission(deviceStorage).request();
    expect(
      await createAndroidLocationPermission(deviceStorage).getStatus(),
    ).toBe('denied');
  });

  it('upgrades an approximate permission', async () => {
    phone.permission = 'approximate';
    expect(await createPermission().request()).toBe('granted');
  });

  it('sees a grant made in the settings after a block', async () => {
    const permission = createPermission();
    phone.permission = 'blocked';
    await permission.request();
    phone.permission = 'precise';
    expect(await permission.getStatus()).toBe('granted');
  });

  it('allows another request after a visit to the settings', async () => {
    const permission = createPermission();
    phone.permission = 'blocked';
    await permission.request();
    await permission.openSettings();
    expect(await permission.getStatus()).toBe('denied');
  });

  it("opens the system's location switch", async () => {
    await createPermission().openLocationSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
});

describe('on iOS', () => {
  it('upgrades reduced accuracy with the purpose key of Info.plist', async () => {
    phone.permission = 'approximate';
    expect(await iosLocationPermission.request()).toBe('granted');
    expect(requestLocationAccuracy).toHaveBeenCalledWith({
      purposeKey: 'MeasureLand',
    });
  });

  it('shows no second dialog right after the user chose reduced accuracy', async () => {
    Object.assign(phone, {
      permission: 'unasked',
      permissionAnswer: 'approximate',
    });
    await iosLocationPermission.request();
    expect(requestLocationAccuracy).not.toHaveBeenCalled();
  });

  it('stays approximate when the system refuses to show the dialog', async () => {
    phone.permission = 'approximate';
    jest
      .mocked(requestLocationAccuracy)
      .mockRejectedValueOnce(new Error('declined'));
    expect(await iosLocationPermission.request()).toBe('approximate');
  });

  it("opens the app's settings", async () => {
    await iosLocationPermission.openSettings();
    expect(openSettings).toHaveBeenCalledWith('application');
  });
});
