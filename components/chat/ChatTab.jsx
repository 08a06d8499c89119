import { usePeriodEnd } from '@/hooks/usePeriodEnd';

import Conversation from './Conversation';
import UpgradePrompt from './UpgradePrompt';

/** Fills the rest of a Screen that does not scroll. */
export default function ChatTab({ match }) {
  usePeriodEnd();
  if (!match.can.chat) return <UpgradePrompt match={match} />;
  return <Conversation key={match.id} match={match} />;
}
