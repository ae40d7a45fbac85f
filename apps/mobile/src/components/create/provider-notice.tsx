import { useValue } from '@legendapp/state/react';
import { useFocusEffect } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { type ReactNode, useCallback } from 'react';
import type { ViewProps } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { useAppData } from '@/hooks/use-app-data';

interface ProviderNoticeProps extends Pick<ViewProps, 'style'> {
  /** Rendered when there is no notice. */
  fallback?: ReactNode;
}

export function ProviderNotice({ fallback = null, style }: ProviderNoticeProps) {
  const { notice$, refreshNotice } = useAppData().provider;
  const notice = useValue(notice$);
  useFocusEffect(useCallback(() => void refreshNotice(), [refreshNotice]));
  return notice ? <Notice tone="warning" icon={FlaskConical} {...notice} style={style} /> : fallback;
}
