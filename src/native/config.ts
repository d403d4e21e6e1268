import Config from 'react-native-config';

import type {AppConfig} from '@/services';

import {version} from '../../app.json';

const DEVELOPMENT_API_URL = 'http://localhost:4000';

/** @throws when `API_URL` is invalid; a release build requires HTTPS. */
export function readConfig(isDebugBuild: boolean): AppConfig {
  const apiUrl = Config.API_URL || (isDebugBuild ? DEVELOPMENT_API_URL : '');
  const pattern = isDebugBuild ? /^https?:\/\/\w/ : /^https:\/\/\w/;
  if (!pattern.test(apiUrl)) {
    throw new Error(`API_URL "${apiUrl}" does not match ${pattern}`);
  }
  return {apiUrl: apiUrl.replace(/\/+$/, ''), version};
}
