import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, EmptyState, QueryState } from '@/components/ui';
import { space } from '@/constants/theme';
import { useCards } from '@/hooks/useCards';
import { matchPath } from '@/src/utils/matches';

import CardFan from './CardFan';
import CardHistory from './CardHistory';
import TalkingPointsRow from './TalkingPointsRow';
import { sendLabel } from './wording';

function nextStep(match, { cards, toAnswer }) {
  if (toAnswer && match.partnerAvailable) {
    return { label: 'Answer their card', icon: 'create', screen: 'answer' };
  }
  return match.can.sendCard && { label: sendLabel(cards), icon: 'albums', screen: 'card' };
}

/** Fills the rest of a match's screen. `children` scroll away above the cards. */
export default function QuestionsTab({ match, children }) {
  const { partner } = match;
  const query = useCards(match.id);
  const next = query.data && nextStep(match, query.data);

  return (
    <View style={styles.tab}>
      <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.content}>
        {children}
        <QueryState query={query}>
          {({ cards }) =>
            cards.length > 0 ? (
              <>
                <TalkingPointsRow cards={cards} partner={partner} />
                <CardHistory cards={cards} partner={partner} />
              </>
            ) : (
              match.partnerAvailable && (
                <EmptyState
                  picture={<CardFan />}
                  title="Skip the small talk"
                  message={`We’ll write three questions just for ${partner.nickname}. The answers become topics for your date.`}
                />
              )
            )
          }
        </QueryState>
      </ScrollView>
      {next && (
        <Button
          label={next.label}
          icon={next.icon}
          variant={match.proposal?.can.reply ? 'secondary' : 'primary'}
          needsConnection
          onPress={() => router.navigate(matchPath(match, next.screen))}
          style={styles.next}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  // Out to the screen's edges, so that the cards' shadows are not cut off.
  scroller: { marginHorizontal: -space.gutter },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.lg },
  next: { marginTop: space.sm, marginBottom: space.md },
});
