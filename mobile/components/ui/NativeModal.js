import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';

const LEAVING_MS = 120;

/** What can present one modal at a time: the app's page, or a modal for those inside it. */
const newPresenter = () => ({ queue: [] });
const Presenter = createContext(newPresenter());

/**
 * iOS tries once to present a modal, and fails if another is still up or leaving. The app would then hold a modal
 * that nobody can see or close. So each waits for those before it to be gone.
 */
function QueuedModal({ children, ...modal }) {
  const presenter = useContext(Presenter);
  const [inner] = useState(newPresenter);
  const [visible, setVisible] = useState(false);

  useLayoutEffect(() => {
    const { queue } = presenter;
    const show = () => setVisible(true);
    if (queue.push(show) === 1) show();
    function leave() {
      queue.splice(queue.indexOf(show), 1);
      queue[0]?.();
    }
    return () => void setTimeout(leave, LEAVING_MS);
  }, [presenter]);

  return (
    <Modal visible={visible} {...modal}>
      <Presenter value={inner}>{children}</Presenter>
    </Modal>
  );
}

/** A Modal that is open while it is mounted. */
export const NativeModal = Platform.OS === 'ios' ? QueuedModal : Modal;
