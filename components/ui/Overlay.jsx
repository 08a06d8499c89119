import { Modal } from 'react-native';

/** Lifts a sheet or dialog above the app, holds focus, and answers the back button and Escape. */
export default function Overlay({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
