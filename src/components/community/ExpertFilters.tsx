import {View} from 'react-native';

import type {ExpertFilter} from '@/atoms/experts';

import {CountyField} from './CountyField';
import {ExpertTypeChips} from './ExpertTypeChips';

interface ExpertFiltersProps {
  filter: ExpertFilter;
  onChange: (filter: ExpertFilter) => void;
}

export function ExpertFilters({filter, onChange}: ExpertFiltersProps) {
  return (
    <View className="gap-2.5 px-5 pb-2 pt-1">
      <ExpertTypeChips
        value={filter.type}
        onChange={type => onChange({...filter, type})}
      />
      <CountyField
        selectedCode={filter.county ?? null}
        onSelect={county => onChange({...filter, county})}
        onSelectAll={() => onChange({type: filter.type})}
      />
    </View>
  );
}
