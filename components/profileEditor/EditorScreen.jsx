import WhenLoaded from '@/components/navigation/WhenLoaded';
import { useProfileForm } from '@/hooks/useProfileForm';

/** Mounts an editor once its `own` profile and the `questionnaire` have loaded. */
export default function EditorScreen({ editor: Editor }) {
  return (
    <WhenLoaded query={useProfileForm()} back>
      {(loaded) => <Editor {...loaded} />}
    </WhenLoaded>
  );
}
