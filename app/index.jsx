import RedirectHome from '@/components/navigation/RedirectHome';
import Welcome from '@/components/welcome/Welcome';
import { SIGNED_OUT } from '@/constants/steps';
import { useSession } from '@/contexts/SessionContext';

export default function IndexRoute() {
  const { step } = useSession();
  return step === SIGNED_OUT ? <Welcome /> : <RedirectHome />;
}
