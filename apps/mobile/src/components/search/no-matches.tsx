import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';

import { Avatar } from '@/components/art/avatar';
import { ReplaceDraftDialog } from '@/components/create/replace-draft-dialog';
import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/error-toast';
import { MessageBlock } from '@/components/ui/message-block';
import { createEmptyDraft, hasDraftInput } from '@/data/draft/draft';
import { getTheme } from '@/data/themes/themes';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { truncateText } from '@/lib/text';

const MAX_DISPLAYED_QUERY_LENGTH = 40;
/** On a shorter screen the avatar would push the button behind the keyboard. */
const MIN_WINDOW_HEIGHT_WITH_AVATAR = 740;

export function NoMatches({ queryText }: { queryText: string }) {
  const { draft } = useAppData();
  const { goToCreate } = useAppNavigation();
  const hasAvatar = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_WITH_AVATAR;
  const [isConfirming, setIsConfirming] = useState(false);
  useAnnouncement('No lessons match');

  function replaceDraft(): void {
    draft.removeFile().then(() => {
      draft.updateDraft({ ...createEmptyDraft('prompt'), prompt: queryText });
      goToCreate();
    }, showErrorToast);
  }

  function handlePress(): void {
    Keyboard.dismiss();
    if (hasDraftInput(draft.draft$.peek())) setIsConfirming(true);
    else replaceDraft();
  }

  return (
    <>
      <MessageBlock
        title={`No lessons match “${truncateText(queryText, MAX_DISPLAYED_QUERY_LENGTH)}”`}
        message="Try another word, or make it a comic."
        illustration={hasAvatar && <Avatar theme={getTheme('detective')} size={132} style={styles.avatar} />}
      >
        <Button label="Create this lesson" icon={Plus} onPress={handlePress} />
      </MessageBlock>
      {isConfirming && <ReplaceDraftDialog onConfirm={replaceDraft} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { marginTop: 40 },
});
