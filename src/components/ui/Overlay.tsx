import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCovered } from '../../hooks/useAppLock';
import { durationsMs, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { LockGate } from '../lock/LockGate';

interface OverlayProps {
  label: string;
  position: 'bottom' | 'center';
  onClose: () => void;
  style: ViewStyle;
  children: ReactNode;
}

const ENTRANCE = {
  animationName: { from: { opacity: 0, transform: [{ translateY: spacing.xxl }] } },
  animationDuration: durationsMs.release,
};

/** A panel above a scrim and clear of the keyboard. It is open for as long as it is mounted. */
export function Overlay({ label, position, onClose, style, children }: OverlayProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasReducedMotion = useReducedMotion();
  const isCovered = useIsCovered();
  return (
    // The modal itself is not animated: iOS cannot present one while another is animating out.
    <Modal
      aria-label={isCovered ? undefined : label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => {
        if (!isCovered) onClose();
      }}
    >
      {/* A modal is a window above the root view, and so above the root's gate. */}
      <LockGate>
        <KeyboardAvoidingView
          behavior="padding"
          style={{
            flex: 1,
            justifyContent: position === 'bottom' ? 'flex-end' : 'center',
            paddingTop: insets.top + spacing.xl,
            backgroundColor: colors.scrim,
          }}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              { backgroundColor: colors.overlay },
              style,
              !hasReducedMotion && ENTRANCE,
            ]}
          >
            {children}
          </Animated.View>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </KeyboardAvoidingView>
      </LockGate>
    </Modal>
  );
}

const styles = StyleSheet.create({ panel: { flexShrink: 1, zIndex: 1 } });
