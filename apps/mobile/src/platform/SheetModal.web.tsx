import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { SheetModalProps } from './types';

export const SheetModal = ({ label, onClose, children }: SheetModalProps): ReactElement => (
  <Modal transparent animationType="fade" onRequestClose={onClose} aria-label={label}>
    {children}
  </Modal>
);
