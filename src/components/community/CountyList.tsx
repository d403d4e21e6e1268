import {
  COUNTIES,
  createSearchMatcher,
  foldSearchText,
  type CountyCode,
} from '@hotar/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {AppText} from '../AppText';
import {OptionRow} from '../OptionRow';
import {SearchField} from '../SearchField';

export interface CountyListProps {
  selectedCode: string | null;
  onSelect: (countyCode: CountyCode) => void;
  /** Adds an "All counties" row. */
  onSelectAll?: () => void;
}

export function CountyList({
  selectedCode,
  onSelect,
  onSelectAll,
}: CountyListProps) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const matchesSearch = createSearchMatcher(search);
  const counties = COUNTIES.filter(({code, name}) =>
    matchesSearch(foldSearchText(`${name} ${code}`)),
  );

  return (
    <>
      <SearchField
        label={t('community.county.search')}
        value={search}
        onChangeText={setSearch}
        className="px-5 pb-2"
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-5 pb-4">
        {counties.length === 0 ? (
          <AppText className="py-6 text-center text-gray-60">
            {t('community.county.noMatch')}
          </AppText>
        ) : (
          <View role="radiogroup">
            {onSelectAll && search === '' && (
              <OptionRow
                title={t('community.county.all')}
                isSelected={selectedCode === null}
                onPress={onSelectAll}
              />
            )}
            {counties.map(({code, name}) => (
              <OptionRow
                key={code}
                title={name}
                isSelected={code === selectedCode}
                onPress={() => onSelect(code)}
              />
            ))}
          </View>
        )}
      </ScrollView>
    </>
  );
}
