import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { WindowFocusContext } from './useAutoFocus';

interface OverlayWindowProps {
  label: string | undefined;
  isTopmost: boolean;
  /** Called by Android's Back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Android focuses a modal's window a few frames after `onShow`, and emits no event for it. */
const WINDOW_FOCUS_DELAY_MS = 100;

/**
 * A `Modal` is a view controller on iOS, and UIKit cannot dismiss two of them, or replace one with
 * another, in one commit. These are plain views, stacked in mount order. They also cover system
 * view controllers, so close them before opening the photo picker or the share sheet.
 */
function IosWindow({ isTopmost, children }: OverlayWindowProps) {
  // The keyboard would otherwise keep typing into a field behind the scrim.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isTopmost}>
      <View
        // `FullWindowOverlay` ignores the order of its native children, so it gets only one.
        collapsable={false}
        // Keeps touches from bubbling to a pressable ancestor, as `Modal` does.
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function ModalWindow({ label, onRequestClose, children }: OverlayWindowProps) {
  const [isShown, setIsShown] = useState(false);
  const [hasFocus, setHasFocus] = useState(Platform.OS !== 'android');

  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(() => setHasFocus(true), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isShown]);

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsShown(true)}
      onRequestClose={onRequestClose}
    >
      <WindowFocusContext value={hasFocus}>{children}</WindowFocusContext>
    </Modal>
  );
}

/** Shows its children above the root view. */
export const OverlayWindow = Platform.OS === 'ios' ? IosWindow : ModalWindow;
