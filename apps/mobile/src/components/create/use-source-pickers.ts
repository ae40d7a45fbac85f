import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { getOpenedFileHref } from '@/components/backup/use-opened-file';
import { showErrorToast } from '@/components/ui/error-toast';
import { useAppData } from '@/hooks/use-app-data';

/** The button props of each picker. Only one runs at a time: a native picker throws if it is opened twice. */
export function useSourcePickers(disabled: boolean) {
  const { draft, importer } = useAppData();
  const router = useRouter();
  const [activeLabel, setActiveLabel] = useState<string | null>(null);

  async function pickFile(): Promise<void> {
    const archive = await importer.pickFile();
    if (archive) router.navigate(getOpenedFileHref(archive));
  }

  function getButtonProps(label: string, runPicker: () => Promise<void>) {
    function onPress(): void {
      if (activeLabel !== null) return;
      setActiveLabel(label);
      void runPicker()
        .catch(showErrorToast)
        .finally(() => setActiveLabel(null));
    }
    return { label, disabled, isLoading: activeLabel === label, onPress };
  }

  return {
    file: { ...getButtonProps('File', pickFile), icon: Upload },
    camera: { ...getButtonProps('Camera', draft.takePhotos), icon: Camera },
    photos: { ...getButtonProps('Photos', draft.pickPhotos), icon: Images },
  };
}

export type SourcePickers = ReturnType<typeof useSourcePickers>;
