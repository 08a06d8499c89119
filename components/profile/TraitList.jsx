import { Badge, Row } from '@/components/ui';

/** Hobbies or cuisines (`{ key, label, shared }`), with the shared ones first and filled in. */
export default function TraitList({ traits, large, style }) {
  const sharedFirst = [
    ...traits.filter(({ shared }) => shared),
    ...traits.filter(({ shared }) => !shared),
  ];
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
          tone={shared ? 'solid' : 'neutral'}
          large={large}
        />
      ))}
    </Row>
  );
}
