import {getPointLabel} from '@hotar/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {ConfirmSheet} from '@/components/modals/ConfirmSheet';
import {MenuSheet} from '@/components/modals/MenuSheet';
import {useDisclosure} from '@/hooks/useDisclosure';
import type {NavigationTarget} from '@/hooks/useNavigationTarget';

import type {StakeOut} from '../useStakeOut';

interface ProgressMenuProps {
  target: NavigationTarget;
  stakeOut: StakeOut;
  isAvailable: boolean;
}

/** Takes a button's space even without actions, so that the GPS pill stays centred. */
export function ProgressMenu({
  target: {points},
  stakeOut: {mode, reachedIndexes, dispatch},
  isAvailable,
}: ProgressMenuProps) {
  const {t} = useTranslation();
  const menu = useDisclosure();
  const resetSheet = useDisclosure();
  const lastReachedIndex = reachedIndexes[reachedIndexes.length - 1];

  const unlockActions =
    mode === 'locked'
      ? [
          {
            icon: LockOpen,
            title: t('find.progress.unlock'),
            onPress: () => dispatch('unlock'),
          },
        ]
      : [];
  const progressActions =
    lastReachedIndex === undefined
      ? []
      : [
          {
            icon: Undo,
            title: t('find.progress.undo', {
              label: getPointLabel(points, lastReachedIndex),
            }),
            onPress: () => dispatch('undo'),
          },
          {
            icon: RotateCcw,
            title: t('find.progress.reset'),
            isDestructive: true,
            onPress: resetSheet.open,
          },
        ];
  const actions = [...unlockActions, ...progressActions];

  if (!isAvailable || points.length === 1 || actions.length === 0) {
    return <View className="w-12" />;
  }
  return (
    <>
      <IconButton
        variant="floating"
        icon={Ellipsis}
        accessibilityLabel={t('find.progress.title')}
        onPress={menu.open}
      />
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('find.progress.title')}
        actions={actions}
      />
      <ConfirmSheet
        isDestructive
        isOpen={resetSheet.isOpen}
        onClose={resetSheet.close}
        onConfirm={() => {
          resetSheet.close();
          dispatch('reset');
        }}
        title={t('find.progress.resetTitle')}
        message={t('find.progress.resetMessage', {
          count: reachedIndexes.length,
        })}
        confirmLabel={t('find.progress.reset')}
      />
    </>
  );
}
