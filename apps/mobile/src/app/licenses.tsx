import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LicenseList } from '@/components/settings/license-list';
import { Button } from '@/components/ui/button';
import { CenteredScrollView } from '@/components/ui/centered-scroll-view';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Spinner } from '@/components/ui/progress-ring';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { PAGE_MARGIN } from '@/constants/layout';
import type { License } from '@/data/settings/licenses';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';

function LicensesContent() {
  const { loadLicenses } = useAppData();
  const [licenses, setLicenses] = useState<License[] | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    if (error === null) loadLicenses().then(setLicenses, setError);
  }, [loadLicenses, error]);

  if (licenses) return <LicenseList licenses={licenses} />;
  if (error !== null) {
    return (
      <ErrorBanner error={error} style={styles.banner}>
        <Button label="Try again" size="small" onPress={() => setError(null)} />
      </ErrorBanner>
    );
  }
  return (
    <CenteredScrollView>
      <Spinner />
    </CenteredScrollView>
  );
}

export default function LicensesScreen() {
  const { goBack } = useAppNavigation();
  return (
    <Screen testID="licenses-screen">
      <TopBar title="Open-source licenses" onBack={goBack} />
      <LicensesContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { margin: PAGE_MARGIN },
});
