import PhotoGrid from '@/components/photos/PhotoGrid';
import { Button, Note, WizardFrame } from '@/components/ui';

export const PHOTOS_STEP = { key: 'photos', chapter: 'Photos', prompt: 'Last of all, a photo' };

/** The wizard's last step. `finishing` is the mutation that `onFinish` starts. */
export default function PhotosStep({ header, photos, limit, finishing, onFinish }) {
  return (
    <WizardFrame
      header={header}
      eyebrow={PHOTOS_STEP.chapter}
      title={PHOTOS_STEP.prompt}
      subtitle={`One that shows your face clearly is enough. There’s room for ${limit}.`}
      footer={
        <>
          {finishing.error && <Note tone="error">{finishing.error.message}</Note>}
          <Button
            label="Write my profile"
            icon="sparkles"
            busy={finishing.isPending}
            disabled={photos.length === 0}
            needsConnection
            onPress={onFinish}
          />
        </>
      }
    >
      <PhotoGrid photos={photos} limit={limit} />
    </WizardFrame>
  );
}
