import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Avatar } from '@/components/art/avatar';
import { FillDraftButton } from '@/components/create/fill-draft-button';
import { MessageBlock } from '@/components/ui/message-block';
import { getTheme } from '@/constants/themes';
import { wouldOverwriteSegment } from '@/data/draft/draft';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppData } from '@/hooks/use-app-data';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { truncateText } from '@/lib/text';

const MAX_DISPLAYED_QUERY_LENGTH = 40;
/** At font scale 1. On a shorter screen the avatar would push the button behind the keyboard. */
const MIN_WINDOW_HEIGHT_WITH_AVATAR = 740;

export function NoMatches({ queryText }: { queryText: string }) {
  const { fillPrompt } = useAppData().draft;
  const { fontScale } = usePageMetrics();
  const hasAvatar = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_WITH_AVATAR * fontScale;
  useAnnouncement('No lessons match');

  return (
    <MessageBlock
      title={`No lessons match “${truncateText(queryText, MAX_DISPLAYED_QUERY_LENGTH)}”`}
      message="Try another word, or make it a comic."
      illustration={hasAvatar && <Avatar theme={getTheme('detective')} size={132} style={styles.avatar} />}
    >
      <FillDraftButton
        label="Create this lesson"
        icon={Plus}
        fillDraft={() => fillPrompt(queryText)}
        wouldOverwrite={(draft) => wouldOverwriteSegment(draft, 'prompt')}
      />
    </MessageBlock>
  );
}

const styles = StyleSheet.create({
  avatar: { marginTop: 40 },
});
