import { useRef, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';
import { spacing } from '../../theme/tokens';

/** Leaves room for the error or hint below an input. */
const INPUT_MARGIN = spacing.xxl;

/**
 * Keeps the focused input visible when the keyboard shrinks the sheet or the input grows.
 * `KeyboardAwareScrollView` would add the keyboard's height, which `Overlay` has already avoided.
 */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const viewportHeightRef = useRef(0);

  const scrollToFocusedInput = () => {
    // Android's scroll view does this natively.
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(top + height + INPUT_MARGIN - viewportHeightRef.current, 0);
      scrollViewRef.current?.scrollTo({ y });
    });
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={event => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
      onContentSizeChange={scrollToFocusedInput}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
