import { router } from 'expo-router';

import { Button } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

import ChatPlaceholder from './ChatPlaceholder';

function titleFor(unreadCount, hasLapsed) {
  if (unreadCount === 1) return '1 message is waiting';
  if (unreadCount > 1) return `${unreadCount} messages are waiting`;
  return hasLapsed ? 'Your membership has ended' : 'Chat comes with membership';
}

export default function UpgradePrompt({ match }) {
  const { membership } = useSession();
  const hasLapsed = membership?.tier === 'free' && Boolean(membership.currentPeriodEnd);
  return (
    <ChatPlaceholder
      icon={match.unreadCount > 0 ? 'mail-unread' : 'lock-closed'}
      title={titleFor(match.unreadCount, hasLapsed)}
      message={`With a membership you can chat with ${match.partner.nickname} and propose a date. Question cards are always free.`}
    >
      <Button label="See membership" onPress={() => router.push('/account/membership')} />
    </ChatPlaceholder>
  );
}
