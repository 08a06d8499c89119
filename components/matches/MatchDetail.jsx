import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import ChatTab from '@/components/chat/ChatTab';
import { Screen, SegmentedTabs } from '@/components/ui';
import { space } from '@/constants/theme';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';

import MatchHeader from './MatchHeader';
import withMatch from './withMatch';

const tabsOf = ({ cardTurn, unreadCount, can }) => [
  {
    key: 'questions',
    label: 'Questions',
    icon: 'albums-outline',
    count: cardTurn === 'answer' ? 1 : 0,
  },
  {
    key: 'chat',
    label: 'Chat',
    icon: can.chat ? 'chatbubble-outline' : 'lock-closed-outline',
    count: unreadCount,
  },
];

function MatchDetail({ match }) {
  const tab = useLocalSearchParams().tab === 'chat' ? 'chat' : 'questions';
  const isTyping = useKeyboardShown() && tab === 'chat';

  return (
    <Screen scroll={false} header={<MatchHeader match={match} />} contentStyle={styles.body}>
      {!isTyping && (
        <SegmentedTabs
          tabs={tabsOf(match)}
          value={tab}
          onChange={(key) => router.setParams({ tab: key })}
        />
      )}
      {tab === 'chat' && <ChatTab match={match} />}
    </Screen>
  );
}

export default withMatch(MatchDetail);

const styles = StyleSheet.create({
  body: { gap: space.sm, paddingTop: space.xs },
});
