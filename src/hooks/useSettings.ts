import {useAtom} from 'jotai';
import {useCallback} from 'react';

import {settingsAtom, type Settings} from '@/atoms/settings';

export function useSettings() {
  const [settings, setSettings] = useAtom(settingsAtom);
  const update = useCallback(
    (changes: Partial<Settings>) =>
      setSettings(previous => ({...previous, ...changes})),
    [setSettings],
  );
  return {...settings, update};
}
