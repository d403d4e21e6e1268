import X from 'lucide-react-native/icons/x';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useScaledWindowHeight} from '@/hooks/useScaledWindowHeight';

import {AppText} from '../AppText';
import {DoubleTapGuard} from '../DoubleTapGuard';
import {IconButton} from '../IconButton';
import {mergeClasses} from '../mergeClasses';
import {SheetEntrance} from './SheetEntrance';

/** iOS drops a modal that is presented while another one is being dismissed. */
const PRESENTATION_DELAY_MS = 60;
/** A tall sheet shows the screen's header whole, or covers its title where height is scarce. */
const MIN_BACKDROP_HEIGHT = {tallWindow: 56, shortWindow: 8};
const MIN_TALL_WINDOW_HEIGHT_DP = 700;

export interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Stays below the content, above the keyboard. */
  footer?: ReactNode;
  /** False gives the full height to a list that scrolls and pads itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function BottomSheet({
  isOpen,
  onClose,
  title,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isWindowTall = useScaledWindowHeight() >= MIN_TALL_WINDOW_HEIGHT_DP;
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(
      () => setHasDelayElapsed(isOpen),
      isOpen ? PRESENTATION_DELAY_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (!isOpen || !hasDelayElapsed) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-scrim"
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{
          flex: 1,
          justifyContent: 'flex-end',
          paddingTop:
            insets.top +
            MIN_BACKDROP_HEIGHT[isWindowTall ? 'tallWindow' : 'shortWindow'],
        }}>
        <SheetEntrance isFullHeight={!isScrollable}>
          <View
            onAccessibilityEscape={onClose}
            className={mergeClasses(
              'shrink rounded-t-2xl bg-white',
              !isScrollable && 'grow',
            )}
            style={{paddingBottom: insets.bottom}}>
            <View className="flex-row items-start pl-5 pr-2 pt-2">
              <AppText
                variant="header"
                role="heading"
                numberOfLines={3}
                className="flex-1 py-3">
                {title}
              </AppText>
              <IconButton
                icon={X}
                accessibilityLabel={t('common.close')}
                onPress={onClose}
              />
            </View>
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-5 pb-4">
                {children}
              </ScrollView>
            ) : (
              <View className="flex-1">{children}</View>
            )}
            {footer ? (
              <View className="gap-2 px-5 pb-4 pt-1">{footer}</View>
            ) : null}
          </View>
        </SheetEntrance>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Modal>
  );
}
