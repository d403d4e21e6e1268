import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View, type Role} from 'react-native';

import {colors} from '@/constants/theme';

import {AppText} from './AppText';
import {mergeClasses} from './mergeClasses';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces the icon, for example with a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  role?: Role;
  isChecked?: boolean;
  className?: string;
  /** Shown under the subtitle, for example badges. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled = false,
  role = 'button',
  isChecked,
  className,
  children,
}: ListRowProps) {
  const rowClass = mergeClasses(
    'min-h-14 flex-row items-center gap-3.5 py-2.5',
    className,
  );
  const content = (
    <>
      {Icon ? (
        <Icon
          size={22}
          color={isDestructive ? colors.error[60] : colors.gray[70]}
        />
      ) : (
        leading
      )}
      <View className="flex-1 gap-0.5">
        <AppText
          className={mergeClasses(
            'font-medium',
            isDestructive && 'text-error-60',
            isDisabled && 'text-gray-40',
          )}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {children}
      </View>
      {trailing === undefined && onPress ? (
        <ChevronRight size={20} color={colors.gray[40]} />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) {
    return <View className={rowClass}>{content}</View>;
  }
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      className={rowClass}>
      {content}
    </Touchable>
  );
}
