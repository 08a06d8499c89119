import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui';

/** Asks before Back or a swipe closes the screen, `when` it holds something unsaved. */
export default function DiscardGuard({ when }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(when, ({ data }) => setHeldAction(data.action));

  function discard() {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  }

  return (
    <ConfirmDialog
      visible={Boolean(heldAction)}
      danger
      icon="trash-outline"
      title="Discard your changes?"
      message="What you’ve entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discard}
      onCancel={() => setHeldAction(null)}
    />
  );
}
