import type { ReactElement } from 'react';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { useSettings } from '@/contexts/SettingsContext';

export function SettingsErrorBanner(): ReactElement | null {
  const { failedOperation, retryFailedOperation } = useSettings();
  if (!failedOperation) return null;
  return <OperationErrorBanner operation={`${failedOperation}Settings`} onRetry={retryFailedOperation} />;
}
