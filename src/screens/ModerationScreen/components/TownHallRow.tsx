import {getCountyName} from '@hotar/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {ListRow} from '@/components/ListRow';
import type {TownHallEntry} from '@/generated';

interface TownHallRowProps {
  townHall: TownHallEntry;
  onPress: () => void;
}

export function TownHallRow({townHall, onPress}: TownHallRowProps) {
  const {t} = useTranslation();
  const {cityName, countyCode, email, isConfirmed, waitingUserCount} = townHall;

  return (
    <ListRow
      title={`${cityName}, ${getCountyName(countyCode)}`}
      subtitle={email ?? t('community.moderation.townHalls.noAddress')}
      onPress={onPress}>
      <View className="mt-0.5 flex-row flex-wrap gap-1.5">
        {waitingUserCount > 0 && (
          <Badge
            tone="warning"
            icon={Users}
            label={t('community.moderation.townHalls.waiting', {
              count: waitingUserCount,
            })}
          />
        )}
        {isConfirmed && (
          <Badge
            tone="success"
            icon={CircleCheck}
            label={t('community.moderation.townHalls.confirmed')}
          />
        )}
        {email && !isConfirmed ? (
          <Badge
            icon={CircleHelp}
            label={t('community.moderation.townHalls.unconfirmed')}
          />
        ) : null}
      </View>
    </ListRow>
  );
}
