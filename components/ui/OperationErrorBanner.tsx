import type { ReactElement } from 'react';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { AlertBanner } from './AlertBanner';

type Props = {
  operation:
    | 'saveProject'
    | 'reviseProject'
    | 'autosave'
    | 'deleteProject'
    | 'exportReport'
    | 'loadRegions'
    | 'loadSettings'
    | 'saveSettings';
  /** Omitted where the button that failed is next to the banner and can be pressed again. */
  onRetry?: () => void;
};

/** Reports a failed service call inline. */
export function OperationErrorBanner({ operation, onRetry }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <AlertBanner
      severity="error"
      title={t(`errors.${operation}.title`)}
      message={t(`errors.${operation}.message`)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
