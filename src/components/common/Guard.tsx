import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useText } from '@hooks/runtime';
import { Notice } from './Notice';

const Broken = ({ resetErrorBoundary }: FallbackProps) => {
  const t = useText();
  return (
    <Notice
      testID="broken"
      text={t('common.broken')}
      action={{ label: t('common.retry'), onPress: () => resetErrorBoundary() }}
    />
  );
};

/** Keeps a render error inside the card or screen that it wraps. */
export const Guard = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary FallbackComponent={Broken}>{children}</ErrorBoundary>
);
