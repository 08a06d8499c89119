import { router } from 'expo-router';

import { Button, EmptyState, Screen, Waves } from '@/components/ui';
import { matchPath } from '@/src/utils/matches';

import { describeAbsence } from './wording';

/**
 * Stands in for a screen under a match whose job is done or cannot be done now. It says why, with
 * EmptyState's props, and leads back. `children` is a better way on, if there is one.
 */
export default function NothingToDo({ match, children, ...reason }) {
  const { partner, partnerAvailable } = match;
  return (
    <Screen
      back={matchPath(match)}
      backdrop={<Waves />}
      footer={
        <>
          {partnerAvailable && children}
          <Button
            label="Back to the match"
            variant="secondary"
            onPress={() => router.dismissTo(matchPath(match))}
          />
        </>
      }
    >
      <EmptyState {...(partnerAvailable ? reason : describeAbsence(partner))} />
    </Screen>
  );
}
