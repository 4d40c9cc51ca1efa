import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from './ui';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bandage-outline"
      tone="danger"
      title={t('crash.title')}
      message={t('crash.message')}
    >
      <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
    </EmptyState>
  );
}

/** Keeps one screen's failure from taking the others with it. */
export function CrashGuard({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
