import {useAtom} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {toastAtom} from '@/atoms/toast';
import {colors, shadows} from '@/constants/theme';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import {AppText} from './AppText';
import {mergeClasses} from './mergeClasses';

const CONFIRMATION_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
const HEADER_HEIGHT = 64;

/** Shows the current toast under the header, where it covers no button. */
export function ToastHost() {
  const [toast, setToast] = useAtom(toastAtom);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const durationMs = toast.isError
      ? ERROR_DURATION_MS
      : CONFIRMATION_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) {
    return null;
  }
  const Icon = toast.isError ? CircleAlert : CircleCheck;
  return (
    <View
      role="status"
      testID="toast"
      pointerEvents="none"
      className="absolute inset-x-5 items-center"
      style={{top: insets.top + HEADER_HEIGHT}}>
      <View
        style={shadows.floating}
        className={mergeClasses(
          'max-w-full flex-row items-center gap-2.5 rounded-xl px-4 py-3',
          toast.isError ? 'bg-error-60' : 'bg-gray-90',
        )}>
        <Icon size={20} color={colors.white} />
        <AppText variant="secondary" className="shrink font-medium text-white">
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}
