import { View } from 'react-native';

import { IconTile, ListRow, WizardFrame } from '@/components/ui';

import SocialCode from './SocialCode';

const STAGES = [
  {
    icon: 'checkmark',
    tone: 'success',
    label: 'Sent',
    detail: 'Your profile, ID and social account',
  },
  { icon: 'hourglass-outline', tone: 'warning', label: 'Now', detail: 'Waiting for a reviewer' },
  {
    icon: 'flower-outline',
    tone: 'accent',
    label: 'Once approved',
    detail: 'Your first five picks',
  },
];

export default function Pending({ application: { socialCode, socialUrl }, ...frame }) {
  return (
    <WizardFrame
      title="Your application is pending"
      subtitle="We’ll e-mail you the decision, so there’s no need to wait here."
      {...frame}
    >
      <View>
        {STAGES.map(({ icon, tone, ...words }) => (
          <ListRow key={icon} leading={<IconTile icon={icon} tone={tone} />} {...words} />
        ))}
      </View>
      <SocialCode code={socialCode}>Until then, keep this code on {socialUrl}</SocialCode>
    </WizardFrame>
  );
}
