import Sparkles from 'lucide-react-native/icons/sparkles';

import { SubmissionNotice } from '@/components/create/submission-notice';
import { useDraftSubmission } from '@/components/create/use-draft-submission';
import { ThemeGrid } from '@/components/themes/theme-grid';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TopBar } from '@/components/ui/top-bar';
import { getTheme } from '@/constants/themes';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { isDraftValid } from '@/data/draft/draft';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSettings } from '@/hooks/use-settings';

export default function ThemePickerScreen() {
  const { updateDraft } = useAppData().draft;
  const { goToCreate } = useAppNavigation();
  const { draft, isSubmitting, error, generateLesson } = useDraftSubmission();
  const { defaultThemeId } = useSettings();
  const isOnline = useIsOnline();
  const isValid = isDraftValid(draft);
  const theme = getTheme(draft.themeId ?? defaultThemeId);

  return (
    <Screen testID="theme-picker-screen">
      <TopBar
        title="Choose a theme"
        titleVariant="title2"
        subtitle={draft.sourceType === 'file' ? draft.file?.name : draft.prompt.trim()}
        onBack={goToCreate}
      />
      <ThemeGrid selectedThemeId={theme.id} onSelect={(themeId) => updateDraft({ themeId })} />
      <Footer>
        <SubmissionNotice isValid={isValid} isOnline={isOnline} error={error} />
        <Text
          variant="footnote"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          Your material is sent to OpenAI to make the lesson.
        </Text>
        <Button
          label="Generate"
          suffix={`with ${theme.name}`}
          icon={Sparkles}
          isLoading={isSubmitting}
          disabled={!isOnline || !isValid}
          onPress={() => void generateLesson(theme.id)}
        />
      </Footer>
    </Screen>
  );
}
