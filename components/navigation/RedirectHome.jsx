import { Redirect } from 'expo-router';

import { HOME_BY_STEP } from '@/constants/steps';
import { useSession } from '@/contexts/SessionContext';

/** Sends the person to the screen for their step. */
export default function RedirectHome() {
  const { step } = useSession();
  return <Redirect href={HOME_BY_STEP[step]} />;
}
