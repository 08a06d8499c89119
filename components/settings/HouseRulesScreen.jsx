import HouseRules from '@/components/safety/HouseRules';
import { Card, Screen } from '@/components/ui';

export default function HouseRulesScreen() {
  return (
    <Screen back="/account/settings" title="House rules">
      <Card title="For every member">
        <HouseRules />
      </Card>
    </Screen>
  );
}
