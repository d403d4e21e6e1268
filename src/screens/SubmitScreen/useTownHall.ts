import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {getItemCities, type City} from '@/generated';
import {useApiClient} from '@/hooks/useApiClient';
import {useCities} from '@/hooks/useCities';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useItemActions} from '@/hooks/useItemActions';
import type {LocalItem} from '@/sync/item';

export interface TownHall {
  /** `undefined` while the phone does not know; `null` when the city has none. */
  officeEmail: string | null | undefined;
  /** The item's city and those within 50 m; empty when there is no other. */
  nearbyCities: City[];
  needsConfirmation: boolean;
  pickCity(city: City): void;
}

/** Asks the server when it has the item, and otherwise reads the cached city list. */
export function useTownHall(item: LocalItem): TownHall {
  const client = useApiClient();
  const {pickCity} = useItemActions();
  const runGuarded = useGuardedAction();
  const allCities = useCities().data ?? [];
  const {data} = useQuery({
    queryKey: ['itemCities', item.id, item.writeId],
    enabled: item.syncState === 'synced',
    placeholderData: keepPreviousData,
    staleTime: 0,
    queryFn: async () =>
      (await getItemCities({client, path: {id: item.id}})).data,
  });

  const serverCities = data?.city
    ? [data.city, ...data.neighbors]
    : [...(data?.neighbors ?? [])];
  const isItemCity = (city: City) => city.siruta === item.siruta;
  const nearbyCities =
    serverCities.length > 1
      ? serverCities.sort((first, second) =>
          first.name.localeCompare(second.name),
        )
      : [];

  return {
    officeEmail: (serverCities.find(isItemCity) ?? allCities.find(isItemCity))
      ?.officeEmail,
    nearbyCities,
    needsConfirmation: nearbyCities.length > 0 && !item.isCityPicked,
    pickCity: ({siruta, name, countyCode}) =>
      runGuarded(() => pickCity(item, {siruta, cityName: name, countyCode})),
  };
}
