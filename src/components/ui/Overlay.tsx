import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useIsCovered } from '../../hooks/useAppLock';
import { overlayStore, registerOverlay } from '../../stores/overlayStore';
import { durationsMs, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { LockGate } from '../lock/LockGate';
import { OverlayWindow } from './OverlayWindow';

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
  const id = useId();
  const isTopmost = useStore(overlayStore, ({ ids }) => ids.at(-1) === id);
  useLayoutEffect(() => registerOverlay(id), [id]);

  return (
    <OverlayWindow
      label={isCovered ? undefined : label}
      isTopmost={isTopmost}
      onRequestClose={() => {
        if (!isCovered) onClose();
      }}
    >
      {/* The window is above the root view, and so above the root's gate. */}
      <LockGate>
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the home bar, so it may also cover a sheet's padding for it.
          keyboardVerticalOffset={position === 'bottom' ? -insets.bottom : 0}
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
    </OverlayWindow>
  );
}

const styles = StyleSheet.create({ panel: { flexShrink: 1, zIndex: 1 } });
