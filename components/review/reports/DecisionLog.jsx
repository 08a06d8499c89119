import { View } from 'react-native';

import { Card, ListRow } from '@/components/ui';

import { formatMoment } from '../times';
import { wordingOf } from './wording';

export default function DecisionLog({ decisions }) {
  return (
    <Card title="Decisions">
      <View>
        {decisions.map((decision, index) => (
          <ListRow
            key={index}
            icon={wordingOf(decision).icon}
            label={wordingOf(decision).done}
            detail={`${decision.reviewer} · ${formatMoment(decision.createdAt)}`}
          />
        ))}
      </View>
    </Card>
  );
}
