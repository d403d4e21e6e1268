import {formatCounty} from '@hotar/core';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {getReasonCode} from '@/api/reasonCode';
import {AppText} from '@/components/AppText';
import {Divider} from '@/components/Divider';
import {ErrorState} from '@/components/ErrorState';
import {ListSkeleton} from '@/components/ListSkeleton';
import {OptionRow} from '@/components/OptionRow';
import {SearchField} from '@/components/SearchField';
import {VirtualList} from '@/components/VirtualList';
import type {City} from '@/generated';
import {useCities} from '@/hooks/useCities';
import {useLanguage} from '@/i18n/useLanguage';
import type {Item} from '@/sync/item';

import {createCitySearch} from '../citySearch';

const CONTENT_STYLE = {paddingHorizontal: 20, paddingBottom: 12};

interface CityListProps {
  item: Item;
  onSelect: (city: City) => void;
}

export function CityList({item, onSelect}: CityListProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {data: cities, error, refetch} = useCities();
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query);
  const searchCities = useMemo(
    () => createCitySearch(cities ?? [], item.countyCode),
    [cities, item.countyCode],
  );
  const matches = useMemo(
    () => searchCities(appliedQuery),
    [searchCities, appliedQuery],
  );

  if (!cities) {
    return (
      <ScrollView contentContainerClassName="grow px-5">
        {error ? (
          <ErrorState
            reasonCode={getReasonCode(error)}
            onRetry={() => refetch()}
          />
        ) : (
          <ListSkeleton />
        )}
      </ScrollView>
    );
  }
  return (
    <>
      <View className="px-5 pb-2">
        <SearchField
          label={t('delivery.city.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <VirtualList
        // Each search starts at the top of its results.
        key={appliedQuery}
        data={matches}
        keyExtractor={city => city.siruta}
        renderItem={({item: city}) => (
          <OptionRow
            title={city.name}
            subtitle={formatCounty(city.countyCode, language)}
            isSelected={city.siruta === item.siruta}
            onPress={() => onSelect(city)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText className="py-6 text-center text-gray-60">
            {t('delivery.city.noMatches')}
          </AppText>
        }
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
