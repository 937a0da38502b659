import type { ReactElement, ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- this is the one place for it
import { Modal } from 'react-native';
import { DialogTurn } from './DialogTurn';

interface Props {
  label: string;
  /** Called by Escape and Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** The app's only Modal. It covers the screen for as long as it is mounted. */
export function DialogHost({ label, onRequestClose, children }: Props): ReactElement {
  return (
    <DialogTurn>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={label}
        onRequestClose={onRequestClose}
      >
        {children}
      </Modal>
    </DialogTurn>
  );
}
