// Asks before an action that deletes something.
import { AppText } from './AppText';
import { CapsuleModal } from './CapsuleModal';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmModal({ title, message, confirmLabel, onConfirm, onClose }: Props) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }
  return (
    <CapsuleModal
      title={title}
      onClose={onClose}
      action={{ label: confirmLabel, onPress: handleConfirm, isDestructive: true }}
    >
      <AppText align="center">{message}</AppText>
    </CapsuleModal>
  );
}
