import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FlexibleCell } from '@/components/ui/FlexibleCell';
import { InfoRow } from '@/components/ui/InfoRow';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { fonts, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { matchPump } from '@/domain/matchPump';
import { useProjectRevision } from '@/hooks/useProjectRevision';
import { describeMatchRows, type MatchRow } from '@/presenters/match';
import type { Project } from '@/types/project';

function MatchTable({ rows }: { rows: MatchRow[] }): ReactElement {
  const { t } = useLocalizer();
  const headings = { current: t('match.current'), matched: t('match.matched') };

  function renderCells({ label, current, matched }: MatchRow, variant: 'caption' | 'body'): ReactElement {
    return (
      <View style={layoutStyles.spreadRow}>
        <FlexibleCell>{label !== '' && <AppText>{label}</AppText>}</FlexibleCell>
        <View style={styles.values}>
          <AppText variant={variant} tone="secondary" style={styles.value}>
            {current}
          </AppText>
          <AppText variant={variant} style={[styles.value, styles.matchedValue]}>
            {matched}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <View style={styles.table}>
      <View aria-hidden>{renderCells({ label: '', ...headings }, 'caption')}</View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          accessibilityLabel={`${row.label}. ${headings.current}: ${row.current}. ${headings.matched}: ${row.matched}`}
        >
          {renderCells(row, 'body')}
        </View>
      ))}
    </View>
  );
}

type Props = { project: Project };

export function MatchedPumpCard({ project }: Props): ReactElement | null {
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const revision = useProjectRevision(project, describeRevision);
  const match = useMemo(() => matchPump(project.input, project.region), [project.input, project.region]);
  if (!match) return null;

  function describeRevision({ result }: Project): string {
    const panels = t('plan.panelCount', { count: result.installationPlan?.panelCount ?? 0 });
    return t('match.applied', { power: formatQuantity(result.pumpKw, 'power'), panels });
  }

  const reason = match.result.flowM3h < project.result.flowM3h ? 'smaller' : 'sufficient';
  return (
    <Card variant="rows">
      <InfoRow
        icon={reason === 'smaller' ? TrendingDown : TrendingUp}
        title={t(`match.${reason}.title`)}
        description={t(`match.${reason}.description`)}
      />
      <View style={styles.content}>
        <MatchTable rows={describeMatchRows({ current: project.result, matched: match.result }, localizer)} />
        {revision.isError && <OperationErrorBanner operation="reviseProject" />}
        <Button
          label={t('match.use')}
          variant="secondary"
          isBusy={revision.isPending}
          onPress={() => revision.mutate(match.changes)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  table: { gap: 6 },
  values: { flexDirection: 'row', flexGrow: 1, flexBasis: 176, gap: spacing.small },
  value: { flex: 1, textAlign: 'right' },
  matchedValue: { fontFamily: fonts.bold },
});
