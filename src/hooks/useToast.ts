import {useSetAtom} from 'jotai';
import {useMemo} from 'react';

import {toastAtom} from '@/atoms/toast';

export function useToast() {
  const setToast = useSetAtom(toastAtom);

  return useMemo(
    () => ({
      showToast: (message: string) => setToast({message, isError: false}),
      showErrorToast: (message: string) => setToast({message, isError: true}),
    }),
    [setToast],
  );
}
