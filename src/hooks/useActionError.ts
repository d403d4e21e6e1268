import {useState} from 'react';

import {getReasonCode, type ReasonCode} from '@/api/reasonCode';

/** Runs a synchronous write and holds its failure, for a sheet that would hide a toast. */
export function useActionError() {
  const [errorCode, setErrorCode] = useState<ReasonCode | null>(null);

  const runAction = (action: () => void) => {
    try {
      action();
      setErrorCode(null);
    } catch (error) {
      setErrorCode(getReasonCode(error));
    }
  };

  return {errorCode, runAction};
}
