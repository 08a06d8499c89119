import AnswerEditor from '@/components/profileEditor/AnswerEditor';
import EditorScreen from '@/components/profileEditor/EditorScreen';

export default function AnswerEditorRoute() {
  return <EditorScreen editor={AnswerEditor} />;
}
