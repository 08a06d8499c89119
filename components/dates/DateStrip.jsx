import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, IconTile, Row, Text, Touchable } from '@/components/ui';
import { sizes, space } from '@/constants/theme';
import { matchPath } from '@/src/utils/matches';
import { describeStart } from '@/src/utils/restaurantTime';

import { dateStatus, whoCanPropose } from './dateStatus';
import NoTableNote from './NoTableNote';
import ProposalReply from './ProposalReply';
import ProposeButton from './ProposeButton';

function Summary({ match, status, compact }) {
  const { proposal } = match;
  return (
    <Touchable onPress={() => router.navigate(matchPath(match, 'date'))}>
      <Row gap={space.md} style={styles.summary}>
        <IconTile icon={status.icon} tone={status.tone} />
        <View style={styles.words}>
          <Text variant="label">{status.title}</Text>
          <Text variant="caption" color="secondary">
            {describeStart(proposal).text}
          </Text>
          {!compact && (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {proposal.state === 'accepted' ? 'No table is reserved' : proposal.restaurant.name}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="quiet" />
      </Row>
    </Touchable>
  );
}

function Prompt({ match }) {
  const question = match.proposal ? 'Make a new plan?' : 'Ready to meet?';
  return (
    <Row>
      <Text variant={match.can.propose ? 'label' : 'caption'} style={[styles.words, styles.prompt]}>
        {match.can.propose ? question : whoCanPropose(match)}
      </Text>
      <ProposeButton match={match} variant="secondary" compact />
    </Row>
  );
}

/** Where the date stands, and the next step towards it. `compact` keeps it to a single row. */
export default function DateStrip({ match, compact }) {
  const { proposal, bookingAvailable } = match;
  const status = dateStatus(match);
  return (
    <Card style={styles.strip}>
      {status && <Summary match={match} status={status} compact={compact} />}
      {(!status || (status.isOver && !compact)) && <Prompt match={match} />}
      {proposal?.can.reply && !compact && (
        <View style={styles.reply}>
          {!bookingAvailable && <NoTableNote isSample={proposal.restaurant.sample} />}
          <ProposalReply match={match} compact />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  summary: { minHeight: sizes.touch },
  words: { flex: 1 },
  prompt: { paddingLeft: space.xs },
  reply: { gap: space.sm, paddingBottom: space.xs },
});
