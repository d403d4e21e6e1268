import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ExpertFilter} from '@/atoms/experts';
import type {Expert} from '@/generated';
import type {PagedResult} from '@/hooks/usePagedQuery';

import {EmptyState} from '../EmptyState';
import {PagedList} from '../PagedList';
import {CountyField} from './CountyField';
import {EXPERT_ICONS} from './expertIcons';
import {ExpertRow} from './ExpertRow';
import {ExpertTypeChips} from './ExpertTypeChips';

interface ExpertListProps {
  list: PagedResult<Expert>;
  filter: ExpertFilter;
  onFilterChange: (filter: ExpertFilter) => void;
  onExpertPress: (expert: Expert) => void;
}

/** The type and county filters, and the experts that match them. */
export function ExpertList({
  list,
  filter,
  onFilterChange,
  onExpertPress,
}: ExpertListProps) {
  const {t} = useTranslation();
  const clearCounty = () => onFilterChange({type: filter.type});

  return (
    <>
      <View className="gap-2.5 px-5 pb-2 pt-1">
        <ExpertTypeChips
          value={filter.type}
          onChange={type => onFilterChange({...filter, type})}
        />
        <CountyField
          selectedCode={filter.county ?? null}
          onSelect={county => onFilterChange({...filter, county})}
          onSelectAll={clearCounty}
        />
      </View>
      <PagedList
        key={`${filter.type}/${filter.county}`}
        list={list}
        renderRow={expert => (
          <ExpertRow expert={expert} onPress={() => onExpertPress(expert)} />
        )}
        emptyState={
          <EmptyState
            icon={EXPERT_ICONS[filter.type]}
            title={t('community.experts.empty')}
            message={filter.county && t('community.experts.emptyHint')}
            action={
              filter.county && {
                label: t('community.experts.showAllCounties'),
                onPress: clearCounty,
              }
            }
          />
        }
      />
    </>
  );
}
