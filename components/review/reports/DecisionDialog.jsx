import { ConfirmDialog } from '@/components/ui';

import { wordingOf } from './wording';

export default function DecisionDialog({ decision, name }) {
  const { label, icon, danger, question, effect } = wordingOf(decision.chosen);
  return (
    <ConfirmDialog
      visible
      icon={icon}
      title={question(name)}
      message={effect}
      confirmLabel={label}
      danger={danger}
      needsConnection
      busy={decision.isPending}
      error={decision.failure?.message}
      onConfirm={decision.confirm}
      onCancel={decision.cancel}
    />
  );
}
