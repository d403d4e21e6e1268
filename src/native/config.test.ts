import '../../test/native/mockDeviceLibraries';

import Config from 'react-native-config';

import {readConfig} from './config';

it('uses the development server in a debug build without an address', () => {
  Config.API_URL = undefined;
  expect(readConfig(true).apiUrl).toBe('http://localhost:4000');
});

it('accepts HTTPS in a release build, without the trailing slash', () => {
  Config.API_URL = 'https://api.hotar.example/';
  expect(readConfig(false).apiUrl).toBe('https://api.hotar.example');
});

it.each([
  undefined,
  '',
  'http://api.hotar.example',
  'api.hotar.example',
  'https://',
])('refuses the address %j in a release build', apiUrl => {
  Config.API_URL = apiUrl;
  expect(() => readConfig(false)).toThrow('API_URL');
});
