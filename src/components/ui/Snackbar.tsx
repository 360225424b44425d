import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hideSnackbar, snackbarStore } from '../../stores/snackbarStore';
import { radii, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { Text } from './Text';
import { TextButton } from './TextButton';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 7_000;
/** Clears the tab bar and the capture button. */
const BOTTOM_OFFSET = 156;
/** Clears a form's submit button, which is above the keyboard. */
const KEYBOARD_OFFSET = 88;

/** Shows the message of `showSnackbar`. Touches pass through it, except on its action. */
export function Snackbar() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message } = useStore(snackbarStore);
  useAnnouncement(message?.text);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(hideSnackbar, message.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  // A message can name a person, so it must not outlive the session.
  useEffect(() => hideSnackbar, []);

  if (!message) return null;
  const { text, action } = message;
  const bottom = insets.bottom + BOTTOM_OFFSET;
  return (
    <KeyboardStickyView
      offset={{ opened: bottom - KEYBOARD_OFFSET }}
      pointerEvents="box-none"
      style={[styles.snackbar, { bottom }]}
    >
      <View pointerEvents="none" style={styles.text}>
        <Text color="textInverse">{text}</Text>
      </View>
      {action && (
        <TextButton
          label={action.label}
          color="accentInverse"
          onPress={() => {
            hideSnackbar();
            action.onPress();
          }}
        />
      )}
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook(colors => ({
  snackbar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.text,
  },
  text: { flex: 1, padding: spacing.md },
}));
