import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { showErrorToast } from '@/components/ui/error-toast';
import { useAppData } from '@/hooks/use-app-data';

/** The button props of each picker. Only one runs at a time: a native picker throws if it is opened twice. */
export function useSourcePickers(disabled: boolean) {
  const { pickFile, takePhotos, pickPhotos } = useAppData().draft;
  const [activeLabel, setActiveLabel] = useState<string | null>(null);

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
    camera: { ...getButtonProps('Camera', takePhotos), icon: Camera },
    photos: { ...getButtonProps('Photos', pickPhotos), icon: Images },
  };
}

export type SourcePickers = ReturnType<typeof useSourcePickers>;
