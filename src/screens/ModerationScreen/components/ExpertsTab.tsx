import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ExpertFilter} from '@/atoms/experts';
import {Button} from '@/components/Button';
import {ExpertList} from '@/components/community/ExpertList';
import {useStackNavigation} from '@/hooks/useStackNavigation';

import {useExpertList} from '../useModerationLists';

export function ExpertsTab() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const [filter, setFilter] = useState<ExpertFilter>({type: 'surveyor'});
  const list = useExpertList(filter);

  return (
    <>
      <ExpertList
        list={list}
        filter={filter}
        onFilterChange={setFilter}
        onExpertPress={expert =>
          navigation.navigate('ExpertEditor', {
            expertId: expert.id,
            initialFields: expert,
          })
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
