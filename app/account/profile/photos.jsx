import EditorScreen from '@/components/profileEditor/EditorScreen';
import PhotosEditor from '@/components/profileEditor/PhotosEditor';

export default function PhotosEditorRoute() {
  return <EditorScreen editor={PhotosEditor} />;
}
