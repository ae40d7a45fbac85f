import { ScrollView, useWindowDimensions } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ErrorBanner } from '@/components/ui/error-banner';
import { OfflineBanner } from '@/components/ui/offline-banner';

/** With large text, a taller notice would push Generate out of the window. */
const MAX_WINDOW_HEIGHT_RATIO = 0.3;

interface SubmissionNoticeProps {
  isValid: boolean;
  isOnline: boolean;
  error: unknown;
}

function renderBanner({ isValid, isOnline, error }: SubmissionNoticeProps) {
  if (!isOnline) return <OfflineBanner />;
  if (error !== null) return <ErrorBanner error={error} />;
  if (isValid) return null;
  return (
    <Banner
      tone="warning"
      title="There’s nothing to generate yet"
      message="Go back to choose a file or ask a question."
    />
  );
}

/** Says why Generate is disabled or failed. */
export function SubmissionNotice(props: SubmissionNoticeProps) {
  const maxHeight = MAX_WINDOW_HEIGHT_RATIO * useWindowDimensions().height;
  const banner = renderBanner(props);
  return (
    banner && (
      <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
        {banner}
      </ScrollView>
    )
  );
}
