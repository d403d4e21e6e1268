import {useTranslation} from 'react-i18next';

import {ExpertFilters} from '@/components/community/ExpertFilters';
import {EXPERT_ICONS} from '@/components/community/expertIcons';
import {ExpertRow} from '@/components/community/ExpertRow';
import {EmptyState} from '@/components/EmptyState';
import {PagedList} from '@/components/PagedList';
import {ScreenFrame} from '@/components/ScreenFrame';
import type {ScreenProps} from '@/navigation/routeParams';

import {useExpertDirectory} from './useExpertDirectory';

export function ExpertsScreen({navigation}: ScreenProps<'Experts'>) {
  const {t} = useTranslation();
  const {filter, setFilter, list} = useExpertDirectory();

  return (
    <ScreenFrame title={t('community.experts.title')} isScrollable={false}>
      <ExpertFilters filter={filter} onChange={setFilter} />
      <PagedList
        key={`${filter.type}/${filter.county}`}
        list={list}
        renderRow={expert => (
          <ExpertRow
            expert={expert}
            onPress={() => navigation.navigate('ExpertDetail', {expert})}
          />
        )}
        emptyState={
          <EmptyState
            icon={EXPERT_ICONS[filter.type]}
            title={t('community.experts.empty')}
            message={t('community.experts.emptyHint')}
            action={
              filter.county && {
                label: t('community.experts.showAllCounties'),
                onPress: () => setFilter({type: filter.type}),
              }
            }
          />
        }
      />
    </ScreenFrame>
  );
}
