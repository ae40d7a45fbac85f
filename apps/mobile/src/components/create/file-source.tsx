import { useValue } from '@legendapp/state/react';
import Upload from 'lucide-react-native/icons/upload';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/error-toast';
import type { Theme } from '@/constants/themes';
import type { DraftFile } from '@/data/draft/draft';
import { describeErrorCode, FILE_REJECTION_DESCRIPTIONS } from '@/data/errors/error-descriptions';
import { useAppData } from '@/hooks/use-app-data';
import { useDraft } from '@/hooks/use-draft';

import { FileCard } from './file-card';
import { UploadCard } from './upload-card';

/** Returns `null` unless the app rejected `file` or the server refused it. */
function describeFileError({ rejection, previousErrorCode }: DraftFile) {
  if (rejection) return FILE_REJECTION_DESCRIPTIONS[rejection];
  if (!previousErrorCode) return null;
  const description = describeErrorCode(previousErrorCode);
  return description.isRetryable ? null : description;
}

export function FileSource({ theme, disabled }: { theme: Theme; disabled: boolean }) {
  const { isPickingFile$, pickFile, removeFile } = useAppData().draft;
  const { file } = useDraft();
  const isPickingFile = useValue(isPickingFile$);
  const pickButtonProps = {
    icon: Upload,
    disabled,
    isLoading: isPickingFile,
    onPress: () => void pickFile().catch(showErrorToast),
  };

  if (!file) {
    return (
      <UploadCard theme={theme}>
        <Button label="Choose a file" size="medium" {...pickButtonProps} />
      </UploadCard>
    );
  }

  const error = describeFileError(file);
  return (
    <>
      <FileCard
        file={file}
        theme={theme}
        disabled={disabled}
        onRemove={() => void removeFile().catch(showErrorToast)}
      />
      {error && (
        <>
          <Banner tone={file.rejection ? 'danger' : 'warning'} title={error.message} message={error.advice} />
          <Button label="Choose another file" variant="tonal" {...pickButtonProps} />
        </>
      )}
    </>
  );
}
