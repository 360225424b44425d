import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Flex } from '../ui/Flex';
import { useContentPadding } from './useContentPadding';

/** Leaves room for a field's error and the button after it. */
const KEYBOARD_OFFSET = 120;

/** The content of a screen that has a bounded number of items. */
export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
      <Flex gap="lg" style={useContentPadding()}>
        {children}
      </Flex>
    </KeyboardAwareScrollView>
  );
}
