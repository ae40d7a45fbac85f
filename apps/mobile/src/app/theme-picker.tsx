import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';

import { ProviderNotice } from '@/components/create/provider-notice';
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
import { getDraftSource } from '@/data/draft/lesson-requests';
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
  const source = getDraftSource(draft);
  const sourceLabel = source.type === 'file' ? source.name : source.text;

  return (
    <Screen testID="theme-picker-screen">
      <TopBar
        title="Choose a theme"
        titleVariant="title2"
        subtitle={isValid ? sourceLabel : undefined}
        onBack={goToCreate}
      />
      <ThemeGrid selectedThemeId={theme.id} onSelect={(themeId) => updateDraft({ themeId })} />
      <Footer>
        <SubmissionNotice isValid={isValid} isOnline={isOnline} error={error} />
        <ProviderNotice
          style={styles.notice}
          fallback={
            <Text
              variant="footnote"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              Your material is sent to OpenAI to make the lesson.
            </Text>
          }
        />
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

const styles = StyleSheet.create({
  notice: { alignSelf: 'center', maxWidth: '100%' },
});
