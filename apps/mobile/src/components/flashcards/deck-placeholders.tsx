import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CenteredScrollView } from '@/components/ui/centered-scroll-view';
import { MessageBlock } from '@/components/ui/message-block';
import { Spinner } from '@/components/ui/progress-ring';
import type { AppErrorCode } from '@/data/errors/app-error';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { useColors } from '@/hooks/use-colors';

export function DeckLoading() {
  const { textSecondary } = useColors();
  return (
    <CenteredScrollView>
      <View accessible role="progressbar" aria-label="Loading cards" style={styles.spinner}>
        <Spinner size={32} color={textSecondary} />
      </View>
    </CenteredScrollView>
  );
}

export function DeckLoadError({ errorCode, onRetry }: { errorCode: AppErrorCode; onRetry: () => void }) {
  const { message, advice, isRetryable } = describeErrorCode(errorCode);
  return (
    <CenteredScrollView>
      <MessageBlock icon={CircleAlert} isError title={message} message={advice}>
        {isRetryable && <Button label="Try again" icon={RefreshCw} onPress={onRetry} />}
      </MessageBlock>
    </CenteredScrollView>
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
