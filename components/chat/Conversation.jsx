import { StyleSheet, View } from 'react-native';

import { QueryState } from '@/components/ui';
import { space } from '@/constants/theme';
import { useConnection } from '@/contexts/ConnectionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useChat } from '@/hooks/useChat';

import ChatHint from './ChatHint';
import ChatPlaceholder from './ChatPlaceholder';
import Composer from './Composer';
import MessageList from './MessageList';

export default function Conversation({ match }) {
  const { colors } = useTheme();
  const { isOffline } = useConnection();
  const { store, query, earlier } = useChat(match.id);
  const { nickname } = match.partner;
  const hasMessages = query.data?.length > 0;

  return (
    <View style={styles.fill}>
      <View
        style={[
          styles.wash,
          !hasMessages && styles.gutters,
          { backgroundColor: colors.wash, borderColor: colors.hairline },
        ]}
      >
        <QueryState
          query={query}
          empty={
            <ChatPlaceholder
              icon="chatbubbles"
              title="Say hello"
              message="A line or two is plenty. You can save the rest for when you meet."
            />
          }
        >
          {(rows) => (
            <MessageList rows={rows} nickname={nickname} store={store} earlier={earlier} />
          )}
        </QueryState>
      </View>
      {query.data && query.error && !isOffline && (
        <ChatHint icon="refresh" color="error" onPress={() => query.refetch()}>
          We couldn’t check for new messages. Tap to try again.
        </ChatHint>
      )}
      {match.partnerAvailable ? (
        <Composer
          store={store}
          hint={
            !match.partnerPaid &&
            `${nickname} can’t read chat yet. Messages wait until they subscribe.`
          }
        />
      ) : (
        <ChatHint icon="pause-circle">Chat is paused while {nickname} is unavailable.</ChatHint>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, paddingBottom: space.sm },
  wash: { flex: 1, marginHorizontal: -space.gutter, borderTopWidth: 1, borderBottomWidth: 1 },
  gutters: { paddingHorizontal: space.gutter },
});
