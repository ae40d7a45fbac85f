import { useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import type { OpenedFile } from '@/data/archive/file-importer';
import { wouldOverwriteSegment } from '@/data/draft/draft';
import { type AppErrorCode, getErrorCode } from '@/data/errors/app-error';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { FileError, FileMessage, OpeningFile } from './file-message';

/** Takes a document from another app to Create. It asks before that replaces the learner's input. */
export function IncomingSource({ file }: { file: OpenedFile }) {
  const { draft, importer } = useAppData();
  const { goBack, goToCreate } = useAppNavigation();
  const [isConfirmed, setIsConfirmed] = useState(() => !wouldOverwriteSegment(draft.draft$.peek(), 'file'));
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);

  const fillDraft = useEffectEvent(() => {
    importer.moveToDraft(file).then(goToCreate, (error: unknown) => setErrorCode(getErrorCode(error)));
  });
  useEffect(() => {
    if (isConfirmed) fillDraft();
  }, [isConfirmed]);

  if (errorCode) return <FileError errorCode={errorCode} fileName={file.name} />;
  if (isConfirmed) return <OpeningFile />;
  return (
    <FileMessage
      title="Replace what’s in Create?"
      message="You’ve started another request there. This file will take the place of its file or photos."
      pose="guideExplaining"
      fileName={file.name}
    >
      <ButtonRow>
        <Button label="Keep it" variant="tonal" onPress={goBack} />
        <Button label="Replace" onPress={() => setIsConfirmed(true)} />
      </ButtonRow>
    </FileMessage>
  );
}
