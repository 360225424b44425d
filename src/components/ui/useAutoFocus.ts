import { createContext, use, useEffect, useState, type RefObject } from 'react';
import type { TextInputInstance } from 'react-native';

/** Whether the enclosing window has focus. Android shows no keyboard for a window without it. */
export const WindowFocusContext = createContext(true);

/** Returns the input's `autoFocus` prop, and focuses it later if its window has no focus yet. */
export function useAutoFocus(
  inputRef: RefObject<TextInputInstance | null>,
  autoFocus = false,
): boolean {
  const hasWindowFocus = use(WindowFocusContext);
  const [isDeferred] = useState(autoFocus && !hasWindowFocus);

  useEffect(() => {
    if (isDeferred && hasWindowFocus) inputRef.current?.focus();
  }, [hasWindowFocus, inputRef, isDeferred]);

  return autoFocus && !isDeferred;
}
