import AnswerList from '@/components/profileEditor/AnswerList';
import EditorScreen from '@/components/profileEditor/EditorScreen';

export default function AnswerListRoute() {
  return <EditorScreen editor={AnswerList} />;
}
