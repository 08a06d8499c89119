import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import QuestionsTab from '@/components/cards/QuestionsTab';
import ChatTab from '@/components/chat/ChatTab';
import DateStrip from '@/components/dates/DateStrip';
import { Note, Screen, SegmentedTabs } from '@/components/ui';
import { space } from '@/constants/theme';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';

import MatchHeader from './MatchHeader';
import { describeAbsence } from './wording';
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

function Absence({ partner }) {
  const { message, ...look } = describeAbsence(partner);
  return <Note {...look}>{message}</Note>;
}

function MatchDetail({ match }) {
  const { partner, partnerAvailable } = match;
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
      {tab === 'chat' ? (
        <>
          {partnerAvailable && !isTyping && <DateStrip match={match} compact />}
          <ChatTab match={match} />
        </>
      ) : (
        <QuestionsTab match={match}>
          {partnerAvailable ? <DateStrip match={match} /> : <Absence partner={partner} />}
        </QuestionsTab>
      )}
    </Screen>
  );
}

export default withMatch(MatchDetail);

const styles = StyleSheet.create({
  body: { gap: space.sm, paddingTop: space.xs },
});
