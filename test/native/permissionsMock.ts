/** react-native-permissions, with each platform's documented statuses. */
import {phone} from './mockPhone';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

const isGranted = () => ['precise', 'approximate'].includes(phone.permission);

function getAndroidStatuses(refusedStatus: 'denied' | 'blocked') {
  return {
    [FINE]: phone.permission === 'precise' ? 'granted' : refusedStatus,
    [COARSE]: isGranted() ? 'granted' : refusedStatus,
  };
}

export const PERMISSIONS = {
  ANDROID: {ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE},
  IOS: {LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE'},
};

export const openSettings = jest.fn(async () => {});

export const checkMultiple = async () => getAndroidStatuses('denied');

export async function requestMultiple() {
  if (phone.permission !== 'blocked' && phone.permission !== 'precise') {
    phone.permission = phone.permissionAnswer;
  }
  return getAndroidStatuses(
    phone.permission === 'blocked' ? 'blocked' : 'denied',
  );
}

export async function check() {
  if (isGranted()) {
    return 'granted';
  }
  return phone.permission === 'unasked' ? 'denied' : 'blocked';
}

export async function request() {
  if (phone.permission === 'unasked') {
    phone.permission = phone.permissionAnswer;
  }
  return check();
}

export async function checkLocationAccuracy() {
  if (!isGranted()) {
    throw new Error("Location permission hasn't been requested first");
  }
  return phone.permission === 'precise' ? 'full' : 'reduced';
}

export const requestLocationAccuracy = jest.fn(async () => {
  await checkLocationAccuracy();
  phone.permission = phone.permissionAnswer;
  return checkLocationAccuracy();
});
