import { Stack } from 'expo-router';

import RedirectHome from '@/components/navigation/RedirectHome';
import { stackOptions } from '@/components/navigation/stackOptions';
import { useSession } from '@/contexts/SessionContext';

// Applicants edit their profile with the same screens as members.
const EDITING_STEPS = ['verification', 'screening', 'member'];

export default function ProfileEditorLayout() {
  const { step } = useSession();
  return EDITING_STEPS.includes(step) ? <Stack screenOptions={stackOptions} /> : <RedirectHome />;
}
