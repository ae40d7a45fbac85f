import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Banner } from './banner';

export function OfflineBanner() {
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title="You're offline — generation needs a connection"
      message="Your saved lessons still work."
    />
  );
}
