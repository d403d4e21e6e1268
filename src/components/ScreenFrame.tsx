import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FocusedDoubleTapGuard} from './FocusedDoubleTapGuard';
import {FocusedStatusBar} from './FocusedStatusBar';
import {ScreenHeader} from './ScreenHeader';

interface ScreenFrameProps {
  /** Shows the header, with its back button. */
  title?: string;
  headerTrailing?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The layout of every screen that has no full-screen map. */
export function ScreenFrame({
  title,
  headerTrailing,
  footer,
  isScrollable = true,
  children,
}: ScreenFrameProps) {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-white" style={{paddingBottom: insets.bottom}}>
      <FocusedStatusBar barStyle="dark-content" />
      {/* Edge-to-edge Android does not resize the window for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={{flex: 1, paddingTop: insets.top}}>
        {title !== undefined && (
          <ScreenHeader title={title} trailing={headerTrailing} />
        )}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-4 px-5 pb-6 pt-2">
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <View className="gap-2 border-t border-gray-20 px-5 py-3">
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
      <FocusedDoubleTapGuard />
    </View>
  );
}
