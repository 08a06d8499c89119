import { useState } from 'react';

import { Button, ConfirmDialog } from '@/components/ui';
import { useDateDecision } from '@/hooks/useDateDecision';

const WITHDRAWING = {
  label: 'Withdraw proposal',
  title: 'Withdraw your proposal?',
  message: 'You can propose another time or place afterwards.',
  confirmLabel: 'Withdraw',
  cancelLabel: 'Keep it',
};

const CANCELLING = {
  label: 'Cancel date',
  title: 'Cancel this date?',
  message:
    'We’ll tell your match and release any table we booked. Cancelling at the last minute can get you removed from Sumire.',
  confirmLabel: 'Cancel the date',
  cancelLabel: 'Keep the date',
};

/** Withdraws a proposal or cancels a fixed date, after asking. */
export default function CallOffButton({ match }) {
  const [isAsking, setAsking] = useState(false);
  const decision = useDateDecision(match);
  const { label, ...wording } = match.proposal.can.withdraw ? WITHDRAWING : CANCELLING;

  function close() {
    setAsking(false);
    decision.reset();
  }

  return (
    <>
      <Button
        label={label}
        variant="secondary"
        compact
        needsConnection
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        {...wording}
        danger
        visible={isAsking}
        icon="calendar-clear-outline"
        needsConnection
        busy={decision.isPending}
        error={decision.error?.message}
        onConfirm={() => decision.mutate('cancel', { onSuccess: close })}
        onCancel={close}
      />
    </>
  );
}
