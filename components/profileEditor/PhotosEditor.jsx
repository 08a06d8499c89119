import PhotoGrid from '@/components/photos/PhotoGrid';
import { Screen, Text } from '@/components/ui';

export default function PhotosEditor({ own, questionnaire }) {
  return (
    <Screen back title="Your photos">
      <Text variant="small" color="secondary">
        People see your main photo first, so choose one that shows your face. Changes are saved as
        you make them.
      </Text>
      <PhotoGrid photos={own.photos} limit={questionnaire.limits.photos} />
    </Screen>
  );
}
