import SettingsButton from '@/components/navigation/SettingsButton';
import HouseRules from '@/components/safety/HouseRules';
import { Button, Mark, WizardFrame } from '@/components/ui';

export default function RulesStep({ onAgree }) {
  return (
    <WizardFrame
      leading={<Mark size={36} />}
      trailing={<SettingsButton />}
      eyebrow="Welcome"
      title="First, the house rules"
      subtitle="Then a few easy questions, and we’ll write your profile for you."
      footer={<Button label="I agree" onPress={onAgree} />}
    >
      <HouseRules />
    </WizardFrame>
  );
}
