import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isFixPoorAtom} from '@/atoms/measure';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import {Notice} from '../Notice';

/** Says what a fix that is too poor to record means for the current `activity`. */
export function PoorFixNotice({
  activity,
}: {
  activity: 'idle' | 'digitizing' | 'walking';
}) {
  const {t} = useTranslation();
  const message = useAtomValue(isFixPoorAtom)
    ? t(`measure.poorFix.${activity}`)
    : null;
  useAnnouncement(message);

  return message && <Notice tone="warning" message={message} />;
}
