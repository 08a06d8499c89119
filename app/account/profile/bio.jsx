import BioEditor from '@/components/profileEditor/BioEditor';
import EditorScreen from '@/components/profileEditor/EditorScreen';

export default function BioEditorRoute() {
  return <EditorScreen editor={BioEditor} />;
}
