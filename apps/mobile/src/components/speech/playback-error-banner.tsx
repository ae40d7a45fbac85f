import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ViewProps } from 'react-native';

import { PinnedBannerArea } from '@/components/lesson/pinned-banner-area';
import { Banner } from '@/components/ui/banner';
import type { AppErrorCode } from '@/data/errors/app-error';
import { describeErrorCode } from '@/data/errors/error-descriptions';

interface PlaybackErrorBannerProps extends Pick<ViewProps, 'style'> {
  errorCode: AppErrorCode | null;
}

export function PlaybackErrorBanner({ errorCode, style }: PlaybackErrorBannerProps) {
  if (errorCode === null) return null;
  const { message, advice } = describeErrorCode(errorCode);
  return (
    <PinnedBannerArea style={style}>
      <Banner tone="danger" icon={VolumeOff} title={message} message={advice} />
    </PinnedBannerArea>
  );
}
