import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { TotalBar } from '@/components/ui/TotalBar';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useAutosave, type AutosavedFields } from '@/hooks/useAutosave';
import type { Project } from '@/types/project';

type Props = {
  project: Project;
  fields: AutosavedFields;
  /** True while some typed text is missing from `fields`. */
  hasInvalidInput: boolean;
  shouldClose?: boolean;
  totalBar?: { label: string; total: ReactNode };
};

/** Saves each change of `fields`, and asks before the screen closes with anything unsaved. */
export function AutosaveFooter({
  project,
  fields,
  hasInvalidInput,
  shouldClose,
  totalBar,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const { saveAndClose, hasFailed } = useAutosave(project, fields, shouldClose);
  const doneButton = <Button label={t('common.done')} onPress={saveAndClose} />;

  return (
    <>
      {hasFailed && <OperationErrorBanner operation="autosave" />}
      {totalBar ? <TotalBar {...totalBar}>{doneButton}</TotalBar> : doneButton}
      <LeaveGuard
        isActive={hasFailed || hasInvalidInput}
        message={t(hasFailed ? 'errors.autosave.discardMessage' : 'errors.autosave.invalidMessage')}
      />
    </>
  );
}
