import NothingToDo from '@/components/matches/NothingToDo';
import withMatch from '@/components/matches/withMatch';
import { Avatar, Screen, Text } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { matchPath } from '@/src/utils/matches';

import CallOffButton from './CallOffButton';
import DatePlanCard from './DatePlanCard';
import DateProgress from './DateProgress';
import { dateStatus, whoCanPropose } from './dateStatus';
import DateTopics from './DateTopics';
import NoTableNote from './NoTableNote';
import ProposalReply from './ProposalReply';
import ProposeButton from './ProposeButton';

function nextStep(match, status) {
  if (match.proposal.can.reply) return <ProposalReply match={match} />;
  if (!status.isOver || !match.partnerAvailable) return null;
  if (match.can.propose) return <ProposeButton match={match} />;
  return (
    <>
      <Text variant="caption" color="secondary" centered>
        {whoCanPropose(match)}
      </Text>
      <ProposeButton match={match} variant="secondary" />
    </>
  );
}

function DateScreen({ match }) {
  const { partner, proposal } = match;
  const status = dateStatus(match);
  if (!status) {
    return (
      <NothingToDo
        match={match}
        icon="calendar-outline"
        title="No date yet"
        message="Once one of you proposes a time and a place, you’ll find it here."
      />
    );
  }

  const isAgreed = proposal.state === 'accepted';
  const hasNoTable = isAgreed || (proposal.state === 'proposed' && !match.bookingAvailable);

  return (
    <Screen
      back={matchPath(match)}
      title="Your date"
      subtitle={`with ${partner.nickname}`}
      trailing={<Avatar profile={partner} size={sizes.touch} />}
      footer={nextStep(match, status)}
    >
      <DateProgress match={match} status={status} />
      {hasNoTable && !proposal.past && (
        <NoTableNote isAgreed={isAgreed} isSample={proposal.restaurant.sample} />
      )}
      <DatePlanCard match={match} />
      {(proposal.can.withdraw || proposal.can.cancel) && (
        // A question about withdrawing must not turn into one about cancelling while it is open.
        <CallOffButton key={proposal.can.withdraw} match={match} />
      )}
      <DateTopics match={match} />
    </Screen>
  );
}

export default withMatch(DateScreen);
