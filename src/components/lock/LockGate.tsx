import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLockStatus } from '../../contexts/AppLockContext';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { LockCover } from './LockCover';

/**
 * Hides `children` from sight, touch and screen readers unless the app is unlocked. They stay
 * mounted, so typed text survives. A native modal lies above the app and needs a gate of its own.
 */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const status = useLockStatus();
  const isHidden = status !== 'unlocked';
  return (
    <View style={styles.fill}>
      {/* A collapsed view would be created on locking, and its native children moved into it. */}
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {(status === 'covered' || status === 'locked') && (
        <ThemeProvider scheme="dark">
          <LockCover isLocked={status === 'locked'} />
        </ThemeProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
