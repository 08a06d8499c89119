import { Badge, Row } from '@/components/ui';

/** Hobbies or cuisines (`{ key, label, shared }`), with the shared ones first and in violet. */
export default function TraitList({ traits, large, style }) {
  const sharedFirst = [
    ...traits.filter(({ shared }) => shared),
    ...traits.filter(({ shared }) => !shared),
  ];
  // Small lists sit beside a screen's main button, and should not compete with it.
  const sharedTone = large ? 'solid' : 'accent';
  return (
    <Row wrap role="list" gap={large ? 8 : 6} style={style}>
      {sharedFirst.map(({ key, label, shared }) => (
        <Badge
          key={key}
          accessible
          role="listitem"
          aria-label={shared ? `${label}, in common` : label}
          label={label}
          icon={shared ? 'sparkles' : undefined}
          tone={shared ? sharedTone : 'neutral'}
          large={large}
        />
      ))}
    </Row>
  );
}
