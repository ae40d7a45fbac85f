import type { ViewProps } from 'react-native';

import { describeError } from '@/data/errors/error-descriptions';

import { Banner } from './banner';

interface ErrorBannerProps extends Pick<ViewProps, 'children' | 'style'> {
  error: unknown;
}

export function ErrorBanner({ error, ...bannerProps }: ErrorBannerProps) {
  const { message, advice } = describeError(error);
  return <Banner tone="danger" title={message} message={advice} {...bannerProps} />;
}
