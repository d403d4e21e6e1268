import {getCountyName} from '@hotar/core';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';

import type {Expert} from '@/generated';

import {Badge} from '../Badge';
import {ListRow} from '../ListRow';
import {EXPERT_ICONS} from './expertIcons';
import {IconTile} from './IconTile';

interface ExpertRowProps {
  expert: Expert;
  onPress: () => void;
}

export function ExpertRow({expert, onPress}: ExpertRowProps) {
  const {t} = useTranslation();

  return (
    <ListRow
      title={expert.name}
      subtitle={`${getCountyName(expert.countyCode)} · ${expert.phone}`}
      leading={
        <IconTile
          icon={EXPERT_ICONS[expert.type]}
          tone={expert.active ? 'info' : 'neutral'}
        />
      }
      onPress={onPress}
      className="py-3">
      {!expert.active && (
        <Badge
          icon={EyeOff}
          label={t('community.moderation.experts.inactive')}
        />
      )}
    </ListRow>
  );
}
