import { useState } from 'react';

import { ChoiceGroup, ConfirmDialog, Field } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { countCharacters } from '@/src/utils/characters';

const READY_REASONS = Object.entries({
  'Unreadable ID': 'We couldn’t read your ID. Please send a sharp photo of the whole document.',
  'Birth date': 'The date of birth on your ID differs from the one you gave us.',
  Photos: 'We couldn’t match your photos to your ID. Please add one that clearly shows your face.',
  'No code': 'We couldn’t find your code on your social profile. Please check that it is public.',
}).map(([label, wording]) => ({ key: wording, label }));

/** Stays mounted while closed, so that a half-written reason is still there on reopening. */
export default function RejectDialog({ nickname, error, onReject, ...dialog }) {
  const limit = useSession().limits.rejectionReason;
  const [reason, setReason] = useState('');
  const length = countCharacters(reason);
  return (
    <ConfirmDialog
      title={`Reject ${nickname}?`}
      message="They will read your reason, and can apply again."
      confirmLabel="Reject application"
      danger
      needsConnection
      disabled={length === 0 || length > limit}
      error={error?.message}
      onConfirm={() => onReject(reason)}
      {...dialog}
    >
      <ChoiceGroup
        label="Start from a ready reason"
        chips
        options={READY_REASONS}
        value={reason}
        onChange={setReason}
      />
      <Field label="Reason" multiline limit={limit} value={reason} onChangeText={setReason} />
    </ConfirmDialog>
  );
}
