import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {colors} from '@/constants/theme';
import type {NavigationTarget} from '@/hooks/useNavigationTarget';

import type {StakeOut} from '../useStakeOut';

interface TargetHeaderProps {
  title: string;
  target: NavigationTarget;
  stakeOut: StakeOut;
}

export function TargetHeader({
  title,
  target: {name, points},
  stakeOut: {mode, reachedIndexes, dispatch},
}: TargetHeaderProps) {
  const {t} = useTranslation();
  const heading = (
    <AppText
      variant="header"
      role="heading"
      numberOfLines={2}
      className="shrink text-center">
      {title}
    </AppText>
  );

  if (points.length === 1) {
    return heading;
  }
  const reachedLabel =
    reachedIndexes.length === points.length
      ? t('find.directions.allReached')
      : t('find.directions.reachedCount', {count: reachedIndexes.length});
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        variant="tonal"
        icon={ChevronLeft}
        accessibilityLabel={t('find.directions.previous')}
        onPress={() => dispatch('previous')}
      />
      <View accessible className="flex-1">
        <View className="flex-row items-center justify-center gap-1.5">
          {mode === 'locked' && <Lock size={16} color={colors.gray[60]} />}
          {heading}
        </View>
        <View className="flex-row justify-center">
          <AppText variant="secondary" numberOfLines={1} className="shrink">
            {name}
          </AppText>
          <AppText
            variant="secondary"
            className="shrink-0">{`\u00a0· ${reachedLabel}`}</AppText>
        </View>
      </View>
      <IconButton
        variant="tonal"
        icon={ChevronRight}
        accessibilityLabel={t('find.directions.next')}
        onPress={() => dispatch('next')}
      />
    </View>
  );
}
