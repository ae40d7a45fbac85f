import { useValue } from '@legendapp/state/react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/error-toast';
import type { Theme } from '@/constants/themes';
import { areAllPhotosBlank, MAX_PHOTO_COUNT } from '@/data/draft/draft';
import type { PhotoProblem } from '@/data/draft/draft-photos';
import { useAppData } from '@/hooks/use-app-data';
import { useDraft } from '@/hooks/use-draft';

import { FileCard } from './file-card';
import { PhotosCard } from './photos-card';
import { UploadCard } from './upload-card';
import { useSourcePickers } from './use-source-pickers';

const PROBLEM_TEXTS: Record<PhotoProblem, { title: string; message: string }> = {
  camera_denied: {
    title: 'The camera is off for Panelwise',
    message: 'Allow it in your phone’s settings, or add pictures from Photos.',
  },
  camera_failed: {
    title: 'Panelwise couldn’t use the camera',
    message: 'Take the pictures with your camera app, then add them from Photos.',
  },
  unreadable: {
    title: 'We couldn’t open one of your pictures',
    message: 'It was left out. Take it again, or add a screenshot of it.',
  },
  too_many: {
    title: `A lesson takes up to ${MAX_PHOTO_COUNT} photos`,
    message: 'The rest were left out. Use them for another lesson.',
  },
  too_large: {
    title: 'These photos reach the 20 MB limit',
    message: 'Some were left out. Use them for another lesson.',
  },
};

function PhotoProblemBanner() {
  const { draft, openAppSettings } = useAppData();
  const problem = useValue(draft.photoProblem$);
  if (!problem) return null;

  function openSettings(): void {
    // The banner would be untrue once the learner has allowed the camera there.
    openAppSettings().then(() => draft.photoProblem$.set(null), showErrorToast);
  }

  return (
    <Banner tone="warning" {...PROBLEM_TEXTS[problem]}>
      {problem === 'camera_denied' && (
        <Button label="Open phone settings" size="small" onPress={openSettings} />
      )}
    </Banner>
  );
}

/** The Upload file segment: a file, photos, or the buttons that pick them. */
export function FileSource({ theme, disabled }: { theme: Theme; disabled: boolean }) {
  const { file, photos } = useDraft();
  const pickers = useSourcePickers(disabled);

  return (
    <>
      {!file && photos.length === 0 && <UploadCard theme={theme} pickers={pickers} />}
      {photos.length > 0 && <PhotosCard photos={photos} pickers={pickers} disabled={disabled} />}
      {areAllPhotosBlank(photos) && (
        <Banner
          tone="danger"
          title={`We found nothing to read in ${photos.length === 1 ? 'this photo' : 'these photos'}`}
          message="Add new ones, taken close up and in good light."
        />
      )}
      {file && <FileCard file={file} theme={theme} disabled={disabled} />}
      {file?.rejection && <Button {...pickers.file} label="Choose another file" variant="tonal" />}
      {file?.rejection === 'too_large' && (
        <Button {...pickers.camera} label="Photograph the pages" variant="tonal" />
      )}
      <PhotoProblemBanner />
    </>
  );
}
