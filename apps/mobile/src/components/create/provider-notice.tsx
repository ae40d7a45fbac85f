import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { useProviderNotice } from '@/hooks/use-provider-notice';

interface ProviderNoticeProps extends Pick<ViewProps, 'style'> {
  /** Rendered when there is no notice. */
  fallback?: ReactNode;
}

export function ProviderNotice({ fallback = null, style }: ProviderNoticeProps) {
  const notice = useProviderNotice();
  return notice ? <Notice tone="warning" icon={FlaskConical} {...notice} style={style} /> : fallback;
}
