import type {ReportReason} from '@hotar/core';

import type {PublicParcel} from './publicParcel';
import {useRequireAccount} from './useRequireAccount';
import {useStackNavigation} from './useStackNavigation';

/** Opens the Report screen, after sign-in when needed. */
export function useOpenReport() {
  const navigation = useStackNavigation();
  const requireAccount = useRequireAccount();

  return (parcel: PublicParcel, reason?: ReportReason) =>
    requireAccount(() => navigation.navigate('Report', {parcel, reason}));
}
