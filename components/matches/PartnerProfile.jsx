import ProfileView from '@/components/profile/ProfileView';
import { Screen } from '@/components/ui';
import { matchPath } from '@/src/utils/matches';

import MatchMenu from './MatchMenu';
import withMatch from './withMatch';

function PartnerProfile({ match }) {
  return (
    <Screen
      back={matchPath(match)}
      title={match.partner.nickname}
      trailing={<MatchMenu match={match} />}
    >
      <ProfileView profile={match.partner} />
    </Screen>
  );
}

export default withMatch(PartnerProfile);
