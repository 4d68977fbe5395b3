import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody } from '../components/layout/Screen';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody isCentered>
        <EmptyState
          icon='circleAlert'
          hue='amber'
          title={t('common.recovery.title')}
          message={t('common.recovery.message')}
        >
          <Button label={t('common.recovery.action')} onPress={resetErrorBoundary} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
