import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CenteredScrollView } from '@/components/ui/centered-scroll-view';
import { MessageBlock } from '@/components/ui/message-block';
import { Skeleton } from '@/components/ui/skeleton';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { describeError, type ErrorDescription } from '@/data/errors/error-descriptions';
import { useAppData } from '@/hooks/use-app-data';

const SKELETON_TITLE_WIDTHS = ['62%', '40%', '74%', '48%', '56%', '66%'] as const;

/** Requests the outline of the draft's PDF while it is mounted. */
export function OutlineLoader({ path }: { path: string }) {
  const { loadOutline } = useAppData().draft;
  const [failure, setFailure] = useState<ErrorDescription | null>(null);

  useEffect(() => {
    if (failure) return;
    const controller = new AbortController();
    loadOutline(path, controller.signal).catch((error: unknown) => {
      if (!controller.signal.aborted) setFailure(describeError(error));
    });
    return () => controller.abort();
  }, [failure, loadOutline, path]);

  if (failure) {
    return (
      <CenteredScrollView>
        <MessageBlock isError icon={CircleAlert} title={failure.message} message={failure.advice}>
          <Button label="Try again" onPress={() => setFailure(null)} />
        </MessageBlock>
      </CenteredScrollView>
    );
  }

  return (
    <View accessible role="progressbar" aria-label="Finding the chapters" style={styles.rows}>
      {SKELETON_TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={styles.row}>
          <Skeleton width={24} height={24} />
          <View style={styles.labels}>
            <Skeleton width={titleWidth} height={14} />
            <Skeleton width="24%" height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { paddingTop: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
  row: { height: 60, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, gap: SPACING.sm },
});
