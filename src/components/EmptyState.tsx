import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Illustration} from './Illustration';
import type {Tone} from './tones';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** Fills the free height with an illustration, a sentence and the next step. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-3 py-4">
      <Illustration icon={icon} tone={tone} />
      <AppText variant="header" role="heading" className="mt-2 text-center">
        {title}
      </AppText>
      {message ? (
        <AppText className="text-center text-gray-60">{message}</AppText>
      ) : null}
      {action && (
        <Button variant="secondary" className="mt-3 px-6" {...action} />
      )}
    </View>
  );
}
