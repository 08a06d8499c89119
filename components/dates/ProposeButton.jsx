import { router } from 'expo-router';

import { Button } from '@/components/ui';
import { matchPath } from '@/src/utils/matches';

import { proposeLabel } from './dateStatus';

/** Leads a paid member to a proposal, and a free one to Membership. */
export default function ProposeButton({ match, ...button }) {
  const { label, href } = match.can.propose
    ? { label: proposeLabel(match), href: matchPath(match, 'propose') }
    : { label: 'Upgrade', href: '/account/membership' };
  return <Button label={label} needsConnection onPress={() => router.navigate(href)} {...button} />;
}
