import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { useSettings } from '@/contexts/SettingsContext';

export function SettingsErrorBanner(): ReactElement | null {
  const { failedOperation, retryFailedOperation } = useSettings();
  // Several mounted screens render this banner, and each would announce it.
  const isFocused = useIsFocused();
  if (!failedOperation || !isFocused) return null;
  return <OperationErrorBanner operation={`${failedOperation}Settings`} onRetry={retryFailedOperation} />;
}
