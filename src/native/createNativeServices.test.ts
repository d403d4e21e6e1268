import {
  emitAppState,
  emitHeading,
  emitLocationError,
  emitNetworkState,
  emitPosition,
  phone,
  setPlatform,
} from '../../test/native/mockDeviceLibraries';
import {describeServicesContract} from '../../test/servicesContract';
import {createCrashReporter} from './crashReporter';
import {createNativeServices} from './createNativeServices';

for (const platform of ['android', 'ios'] as const) {
  describeServicesContract(`the ${platform} adapters`, async () => {
    setPlatform(platform);
    return {
      services: await createNativeServices(createCrashReporter(true)),
      emitFix: ({lat, lon}) => emitPosition({latitude: lat, longitude: lon}),
      switchLocationOff: () =>
        emitLocationError(
          2,
          platform === 'ios'
            ? 'Location service is turned off'
            : 'No location provider available.',
        ),
      setPermissionAnswer(answer) {
        phone.permission = 'unasked';
        phone.permissionAnswer = answer === 'granted' ? 'precise' : answer;
      },
      setHeading: emitHeading,
      setOnline: isOnline =>
        emitNetworkState({
          isConnected: isOnline,
          isInternetReachable: isOnline,
        }),
      setForeground: isForeground =>
        emitAppState(isForeground ? 'active' : 'background'),
      setLanguage(languageCode) {
        emitAppState('background');
        phone.languageCode = languageCode;
        emitAppState('active');
      },
      setPickedFile: (name, content) =>
        (phone.pickedFile = {name, content, size: content.length}),
      cancelNextShare: () => (phone.isShareCancelled = true),
      isScreenKeptAwake: () => phone.isScreenKeptAwake,
    };
  });
}
