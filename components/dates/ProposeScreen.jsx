import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import NothingToDo from '@/components/matches/NothingToDo';
import withMatch from '@/components/matches/withMatch';
import WhenLoaded from '@/components/navigation/WhenLoaded';
import { Button } from '@/components/ui';
import { useDateOptions } from '@/hooks/useDateOptions';
import { matchPath } from '@/src/utils/matches';

import { dateStatus, whoCanPropose } from './dateStatus';
import ProposalForm from './ProposalForm';
import ProposeButton from './ProposeButton';

function ProposeScreen({ match }) {
  const options = useDateOptions(match.id);
  const status = dateStatus(match);
  const datePath = matchPath(match, 'date');
  const isSent = Boolean(match.proposal?.can.withdraw);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isSent && isFocused) router.dismissTo(datePath);
  }, [isSent, isFocused, datePath]);

  if (status && !status.isOver) {
    return (
      <NothingToDo match={match} {...status}>
        <Button label="See the plan" onPress={() => router.dismissTo(datePath)} />
      </NothingToDo>
    );
  }
  if (!match.can.propose) {
    return (
      <NothingToDo
        match={match}
        icon="lock-closed-outline"
        title="Proposing comes with membership"
        message={whoCanPropose(match)}
      >
        <ProposeButton match={match} />
      </NothingToDo>
    );
  }
  return (
    <WhenLoaded query={options} back={matchPath(match)} title="Propose a date">
      {(loaded) => <ProposalForm match={match} options={loaded} />}
    </WhenLoaded>
  );
}

export default withMatch(ProposeScreen);
