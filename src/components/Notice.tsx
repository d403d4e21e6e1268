import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';

import {AppText} from './AppText';
import {mergeClasses} from './mergeClasses';
import {TONES, type Tone} from './tones';
import {Touchable} from './Touchable';

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: {label: string; onPress: () => void};
  className?: string;
}

/** An inline message. An error is also announced to screen readers. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  className,
}: NoticeProps) {
  const {color, textClass, fillClass} = TONES[tone];
  const Icon = icon ?? DEFAULT_ICONS[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);

  return (
    <View
      role={isError ? 'alert' : undefined}
      className={mergeClasses(
        'flex-row gap-2.5 rounded-xl px-3.5 py-2.5',
        fillClass,
        className,
      )}>
      <Icon size={20} color={color} />
      <View className="flex-1">
        {title ? (
          <AppText
            variant="secondary"
            className={mergeClasses('font-semibold', textClass)}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="secondary" className={textClass}>
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={action.onPress}
            className="-mb-2.5 -mt-1.5 min-h-12 min-w-12 max-w-full justify-center self-start">
            <AppText
              variant="secondary"
              className={mergeClasses('font-semibold underline', textClass)}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}
