import { router } from 'expo-router';

import { Avatar, Countdown, Header } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { formatDay } from '@/src/utils/dates';
import { expiryOf, MATCHES_PATH, matchPath } from '@/src/utils/matches';

import MatchMenu from './MatchMenu';

export default function MatchHeader({ match }) {
  const { partner, proposal } = match;
  const expiry = expiryOf(match);
  const timeLeft = (
    <>
      <Countdown until={expiry} /> left
    </>
  );

  return (
    <Header
      back={MATCHES_PATH}
      title={partner.nickname}
      subtitle={
        expiry ? timeLeft : `Date: ${formatDay(proposal.startAt, proposal.restaurant.timeZone)}`
      }
      // Screen readers run on from this label into the name and the time left.
      leading={<Avatar profile={partner} size={sizes.touch} label="Profile of" />}
      onPressTitle={() => router.navigate(matchPath(match, 'profile'))}
      trailing={<MatchMenu match={match} />}
    />
  );
}
