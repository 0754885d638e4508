import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ProjectLoader } from '@/components/results/ProjectLoader';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { BackButton, Header } from '@/components/ui/Header';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { isCrop } from '@/domain/demand/cropDemand';
import { hasPumpOrPanelOverride } from '@/domain/equipment';
import type { Project } from '@/types/project';
import { useProjectRevision } from '@/hooks/useProjectRevision';
import {
  describeIrrigationComparison,
  describeMonthComparison,
  type ComparisonRow,
} from '@/presenters/comparison';
import { CompareRow } from './CompareRow';

const TABS = ['month', 'irrigation'] as const;
type Tab = (typeof TABS)[number];

function ProjectComparison({ project }: { project: Project }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const revision = useProjectRevision(project);
  const [tab, setTab] = useState<Tab>('month');
  const [pressedRow, setPressedRow] = useState<ComparisonRow | null>(null);

  const { introduction, rows } = useMemo(
    () =>
      tab === 'month'
        ? describeMonthComparison(project, localizer)
        : describeIrrigationComparison(project, localizer),
    [tab, project, localizer],
  );
  const selectedRow = rows.find((row) => row === pressedRow && !row.isCurrent);
  const maxPanelCount = Math.max(...rows.filter((row) => row.isValid).map((row) => row.panelCount ?? 0));

  const footer = (
    <>
      {revision.isError && <OperationErrorBanner operation="reviseProject" />}
      <Button
        label={selectedRow?.actionLabel ?? t('compare.useThis')}
        isDisabled={!selectedRow}
        isBusy={revision.isPending}
        onPress={() =>
          selectedRow &&
          revision.mutate(selectedRow.changes, {
            onSuccess: () => router.dismissTo(`/projects/${project.id}`),
          })
        }
      />
    </>
  );

  return (
    <Screen header={<Header title={t('compare.title')} leading={<BackButton />} />} footer={footer}>
      {project.input.demands.some(isCrop) && (
        <SegmentedTabs
          tabs={TABS.map((value) => ({ value, label: t(`compare.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
      <AppText variant="help" tone="secondary">
        {introduction} {t('compare.automaticNote')}
        {hasPumpOrPanelOverride(project.input.equipment) && ` ${t('compare.replacesOwnNote')}`}
      </AppText>
      <Card style={styles.card}>
        {rows.map((row) => (
          <CompareRow
            key={row.title}
            row={row}
            maxPanelCount={maxPanelCount}
            isSelected={selectedRow ? row === selectedRow : row.isCurrent}
            onPress={() => setPressedRow(row)}
          />
        ))}
      </Card>
    </Screen>
  );
}

export function CompareScreen(): ReactElement {
  return <ProjectLoader renderProject={(project) => <ProjectComparison project={project} />} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, padding: spacing.gap },
});
