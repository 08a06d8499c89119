import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { dateStatus } from '@/components/dates/dateStatus';
import TimeLeftBadge from '@/components/today/TimeLeftBadge';
import { Avatar, Badge, Card, CountBadge, Icon, Row, Text } from '@/components/ui';
import { fonts, radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useDeadline } from '@/hooks/useDeadline';
import { expiryOf, matchPath } from '@/src/utils/matches';
import { describeStart } from '@/src/utils/restaurantTime';

import { nextMove } from './wording';

const LAST_HOURS_MS = 6 * 60 * 60 * 1000;

function StateBadges({ match }) {
  const expiry = expiryOf(match);
  const isUrgent = useDeadline(
    expiry && new Date(Date.parse(expiry) - LAST_HOURS_MS).toISOString(),
  );
  if (expiry) return <TimeLeftBadge until={expiry} tone={isUrgent ? 'warning' : 'neutral'} />;

  const { tone, title } = dateStatus(match);
  return (
    <>
      <Badge tone={tone} label={title} />
      <Badge icon="calendar-outline" label={describeStart(match.proposal).text} />
    </>
  );
}

export default function MatchRow({ match }) {
  const { colors } = useTheme();
  const { partner, needsAttention, unreadCount } = match;

  return (
    <Card onPress={() => router.navigate(matchPath(match))} style={styles.row}>
      <View style={[styles.ring, needsAttention && { borderColor: colors.accent }]}>
        <Avatar profile={partner} size={60} />
      </View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {partner.nickname}
        </Text>
        <Text
          variant="small"
          color={needsAttention ? 'accent' : 'secondary'}
          style={needsAttention && styles.pressing}
        >
          {nextMove(match)}
        </Text>
        <Row wrap gap={space.xs} style={styles.badges}>
          <StateBadges match={match} />
        </Row>
      </View>
      {unreadCount > 0 ? (
        <View accessible role="img" aria-label={`${unreadCount} unread`}>
          <CountBadge count={unreadCount} />
        </View>
      ) : (
        <Icon name="chevron-forward" size={18} color="quiet" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  ring: { padding: 2, borderRadius: radius.pill, borderWidth: 2, borderColor: 'transparent' },
  words: { flex: 1 },
  pressing: { fontFamily: fonts.medium },
  badges: { marginTop: 6 },
});
