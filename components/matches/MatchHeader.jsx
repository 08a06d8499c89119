import { router } from 'expo-router';

import { Avatar, Countdown, Header, Touchable } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { expiryOf, MATCHES_PATH, matchPath } from '@/src/utils/matches';

import MatchMenu from './MatchMenu';

export default function MatchHeader({ match }) {
  const { partner } = match;
  const expiry = expiryOf(match);
  return (
    <Header
      back={MATCHES_PATH}
      title={partner.nickname}
      subtitle={
        expiry ? (
          <>
            <Countdown until={expiry} /> left
          </>
        ) : (
          'Date set'
        )
      }
      leading={
        <Touchable
          aria-label={`${partner.nickname}’s profile`}
          onPress={() => router.navigate(matchPath(match, 'profile'))}
        >
          <Avatar profile={partner} size={sizes.touch} />
        </Touchable>
      }
      trailing={<MatchMenu match={match} />}
    />
  );
}
