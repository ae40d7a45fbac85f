import { useValue } from '@legendapp/state/react';
import type { Href } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { OpenedFile } from '@/data/archive/file-importer';
import { type AppErrorCode, getErrorCode } from '@/data/errors/app-error';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** A backup is previewed in a sheet over Settings. */
export function getOpenedFileHref(file: OpenedFile): Href {
  return file.type === 'backup' ? '/settings' : '/import';
}

/** The import route's file: one that was picked, or that another app handed over at `receivedAt`. */
export function useOpenedFile(receivedAt: string | undefined) {
  const { importer, loadStoredData } = useAppData();
  const { dismissToRoute, goBack } = useAppNavigation();
  const file = useValue(importer.openedFile$);
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);

  const handleReceived = useEffectEvent((receivedFile: OpenedFile | null) => {
    setErrorCode(null);
    if (!receivedFile) goBack();
    else if (receivedFile.type === 'backup') dismissToRoute(getOpenedFileHref(receivedFile));
  });

  useEffect(() => {
    let isActive = true;
    // Launch reads the draft and deletes temporary files, so it must end first.
    loadStoredData()
      .then(importer.receiveFile)
      .then((receivedFile) => {
        if (isActive) handleReceived(receivedFile);
        else if (receivedFile) void importer.closeFile(receivedFile);
      })
      .catch((error: unknown) => setErrorCode(getErrorCode(error)));
    return () => {
      isActive = false;
    };
  }, [importer, loadStoredData, receivedAt]);

  useEffect(() => {
    // The restore sheet closes a backup.
    if (file && file.type !== 'backup') return () => void importer.closeFile(file);
  }, [file, importer]);

  return { file, errorCode };
}
