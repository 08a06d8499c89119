import { Screen } from '@/components/ui';

export default function VerificationRoute() {
  return <Screen title="Verification" />;
}
