import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCovered } from '../../hooks/useAppLock';
import { LockCover } from './LockCover';

/** Hides `children` behind the app lock. They stay mounted, so input and recordings are kept. */
export function LockGate({ children }: { children: ReactNode }) {
  const isCovered = useIsCovered();
  return (
    <>
      <View
        // A flattened view would reparent the native children each time these props change.
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.hidden]}
      >
        {children}
      </View>
      {isCovered && <LockCover />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
