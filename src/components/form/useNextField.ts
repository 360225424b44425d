import { useRef, type RefObject } from 'react';
import type { TextInputInstance, TextInputProps } from 'react-native';

type ReturnKeyProps = Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;

/** Returns a field's ref, and the props with which the previous field's return key focuses it. */
export function useNextField(): [RefObject<TextInputInstance | null>, ReturnKeyProps] {
  const ref = useRef<TextInputInstance>(null);
  const focusField = () => ref.current?.focus();
  return [ref, { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusField }];
}
