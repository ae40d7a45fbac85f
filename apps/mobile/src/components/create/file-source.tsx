import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { Theme } from '@/constants/themes';
import { areAllPhotosBlank } from '@/data/draft/draft';
import { useDraft } from '@/hooks/use-draft';

import { FileCard } from './file-card';
import { PhotoProblemBanner } from './photo-problem-banner';
import { PhotosCard } from './photos-card';
import { UploadCard } from './upload-card';
import { useSourcePickers } from './use-source-pickers';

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
