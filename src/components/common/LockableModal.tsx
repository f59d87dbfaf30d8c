import type { ReactElement } from 'react';
import { BackHandler, Modal, type ModalProps } from 'react-native';
import { useLockStatus } from '../../contexts/AppLockContext';
import { LockGate } from '../lock/LockGate';

interface LockableModalProps extends Pick<ModalProps, 'animationType' | 'children'> {
  onDismiss: () => void;
}

/**
 * A transparent native modal that the app lock covers from within. Hiding the modal itself would
 * unmount its content, and on iOS close a share sheet that was opened from it.
 */
export function LockableModal({
  animationType,
  onDismiss,
  children,
}: LockableModalProps): ReactElement {
  const isLocked = useLockStatus() === 'locked';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={isLocked ? () => BackHandler.exitApp() : onDismiss}
    >
      <LockGate>{children}</LockGate>
    </Modal>
  );
}
