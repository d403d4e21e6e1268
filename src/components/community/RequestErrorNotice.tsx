import {useTranslation} from 'react-i18next';

import {getReasonCode} from '@/api/reasonCode';
import {translateReasonCode} from '@/i18n/translateReasonCode';

import {Notice} from '../Notice';

/** Explains a failed request. It renders nothing while `error` is null. */
export function RequestErrorNotice({error}: {error: Error | null}) {
  const {t} = useTranslation();

  return (
    error && (
      <Notice
        tone="error"
        message={translateReasonCode(t, getReasonCode(error))}
      />
    )
  );
}
