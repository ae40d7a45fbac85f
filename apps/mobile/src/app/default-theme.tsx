import { ThemeGrid } from '@/components/themes/theme-grid';
import { showErrorToast } from '@/components/ui/error-toast';
import { Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { getTheme } from '@/constants/themes';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBottomInsets } from '@/hooks/use-bottom-insets';
import { useSettings } from '@/hooks/use-settings';

export default function DefaultThemeScreen() {
  const { updateSettings } = useAppData().settings;
  const { goBack } = useAppNavigation();
  const { pageInset } = useBottomInsets();
  const theme = getTheme(useSettings().defaultThemeId);

  return (
    <Screen testID="default-theme-screen">
      <TopBar
        title="Default theme"
        titleVariant="title2"
        subtitle="New lessons start with this"
        onBack={goBack}
      />
      <ThemeGrid
        selectedThemeId={theme.id}
        onSelect={(defaultThemeId) => void updateSettings({ defaultThemeId }).catch(showErrorToast)}
        bottomInset={pageInset}
      />
    </Screen>
  );
}
