import { Badge, Row } from '@/components/ui';
import { REPORT_REASONS } from '@/constants/reportReasons';

const OUTCOMES = {
  actioned: { label: 'Actioned', tone: 'success', icon: 'checkmark' },
  dismissed: { label: 'Dismissed', icon: 'close' },
};

/** A report's reason and how it stands, with any further badges as `children`. */
export default function ReportBadges({
  report: { reason, state, autoSuspended },
  style,
  children,
}) {
  return (
    <Row wrap gap={6} style={style}>
      <Badge label={REPORT_REASONS[reason].label} icon="flag-outline" />
      {state !== 'open' && <Badge {...OUTCOMES[state]} />}
      {autoSuspended && <Badge label="Auto-suspended" tone="warning" icon="flash" />}
      {children}
    </Row>
  );
}
