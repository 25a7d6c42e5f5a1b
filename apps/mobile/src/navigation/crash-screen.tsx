import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody } from '@/components/layout';
import { ErrorState } from '@/components/ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('shell');
  return (
    <Screen>
      <ScreenBody>
        <ErrorState title={t('crashed.title')} message={t('crashed.hint')} onRetry={resetErrorBoundary} />
      </ScreenBody>
    </Screen>
  );
}
