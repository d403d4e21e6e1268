import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import type {FindQuery} from '@/atoms/find';
import {Notice} from '@/components/Notice';
import {useIsOnline} from '@/hooks/useIsOnline';
import {translateReasonCode} from '@/i18n/translateReasonCode';

import type {SearchFormat} from '../findForm';
import type {SearchOutcome} from '../useSearchOutcome';

interface SearchNoticeProps {
  outcome: SearchOutcome;
  format: SearchFormat;
  onSearch: (query: FindQuery) => void;
}

/** Says why a readable search found nothing. */
export function SearchNotice({outcome, format, onSearch}: SearchNoticeProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const system = format === 'latLon' ? 'latLon' : 'stereo70';

  return match(outcome)
    .with({status: 'outside'}, ({swapped}) => (
      <Notice
        tone="error"
        title={t('find.outside.title')}
        message={t(swapped ? 'find.outside.swapped' : `find.outside.${system}`)}
        action={
          swapped
            ? {
                label: t(`find.swap.${system}`),
                onPress: () => onSearch(swapped.query),
              }
            : undefined
        }
      />
    ))
    .with({status: 'not_found'}, () => (
      <Notice
        tone="error"
        title={t('find.notFound.title')}
        message={t('find.notFound.message')}
      />
    ))
    .with({status: 'failed'}, ({reasonCode, retry}) => (
      <Notice
        tone="error"
        title={t('find.lookupFailed.title')}
        message={
          isOnline
            ? translateReasonCode(t, reasonCode)
            : t('find.lookupFailed.offline')
        }
        action={{label: t('common.retry'), onPress: retry}}
      />
    ))
    .otherwise(() => null);
}
