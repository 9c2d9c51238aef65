import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useAppDispatch, useFormat } from '@hooks/store';
import { reportFailure } from '@store/failures/failureThunks';
import { Notice } from './Notice';

const Broken = ({ resetErrorBoundary }: FallbackProps) => {
  const { t } = useFormat();
  return (
    <Notice
      testID="broken"
      text={t('common.broken')}
      action={{ label: t('common.retry'), onPress: () => resetErrorBoundary() }}
    />
  );
};

/** Keeps a render error inside the card or screen that it wraps. */
export const Guard = ({ children }: { children: ReactNode }) => {
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary
      FallbackComponent={Broken}
      onError={(error) => dispatch(reportFailure('draw', error))}>
      {children}
    </ErrorBoundary>
  );
};
