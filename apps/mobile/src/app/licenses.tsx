import { LicenseList } from '@/components/settings/license-list';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { LICENSES } from '@/constants/licenses';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export default function LicensesScreen() {
  const { goBack } = useAppNavigation();
  return (
    <Screen testID="licenses-screen">
      <TopBar title="Open-source licenses" onBack={goBack} />
      <LicenseList licenses={LICENSES} />
    </Screen>
  );
}
