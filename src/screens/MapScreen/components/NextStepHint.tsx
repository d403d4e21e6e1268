import Footprints from 'lucide-react-native/icons/footprints';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import {useDrafts} from '@/hooks/useDrafts';
import {useLocationStatus} from '@/hooks/useLocation';

import {DraftOffer} from './DraftOffer';

/** Offers the latest draft, or tells a new user how to begin. */
export function NextStepHint({hasParcel}: {hasParcel: boolean}) {
  const {t} = useTranslation();
  const status = useLocationStatus();
  const [latestDraft] = useDrafts().drafts;

  if (latestDraft) {
    return <DraftOffer draft={latestDraft} />;
  }
  if (hasParcel || status !== 'ready') {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon={Footprints}
      message={t('map.firstParcelHint')}
    />
  );
}
