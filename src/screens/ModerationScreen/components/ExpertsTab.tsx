import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ExpertFilter} from '@/atoms/experts';
import {Button} from '@/components/Button';
import {ExpertFilters} from '@/components/community/ExpertFilters';
import {EXPERT_ICONS} from '@/components/community/expertIcons';
import {ExpertRow} from '@/components/community/ExpertRow';
import {EmptyState} from '@/components/EmptyState';
import {PagedList} from '@/components/PagedList';
import {useStackNavigation} from '@/hooks/useStackNavigation';

import {useExpertList} from '../useModerationLists';

export function ExpertsTab() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const [filter, setFilter] = useState<ExpertFilter>({type: 'surveyor'});
  const list = useExpertList(filter);

  return (
    <>
      <ExpertFilters filter={filter} onChange={setFilter} />
      <PagedList
        key={`${filter.type}/${filter.county}`}
        list={list}
        renderRow={expert => (
          <ExpertRow
            expert={expert}
            onPress={() =>
              navigation.navigate('ExpertEditor', {
                expertId: expert.id,
                initialFields: expert,
              })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={EXPERT_ICONS[filter.type]}
            title={t('community.experts.empty')}
          />
        }
      />
      <View className="border-t border-gray-20 px-5 py-3">
        <Button
          icon={Plus}
          label={t('community.moderation.experts.add')}
          onPress={() =>
            navigation.navigate('ExpertEditor', {
              initialFields: {type: filter.type, countyCode: filter.county},
            })
          }
        />
      </View>
    </>
  );
}
