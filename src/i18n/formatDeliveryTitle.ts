import {formatTownHallName} from '@hotar/core';
import type {TFunction} from 'i18next';

import type {Delivery} from '@/generated';

/** Names what was sent and to whom: "Request to Primăria Sânpetru". */
export function formatDeliveryTitle(
  t: TFunction,
  {
    type,
    recipients,
    cityName,
    countyCode,
  }: Pick<Delivery, 'type' | 'recipients' | 'cityName' | 'countyCode'>,
): string {
  switch (type) {
    case 'share':
      return t('delivery.title.share', {count: recipients.length});
    case 'submission':
      return t('delivery.title.submission', {
        townHall: formatTownHallName(cityName ?? '', countyCode ?? ''),
      });
    case 'pdf':
      return t('delivery.title.pdf');
  }
}
