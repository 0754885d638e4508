import Fan from 'lucide-react-native/icons/fan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { InfoRow } from '@/components/ui/InfoRow';
import { fonts, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { isOutsideRange } from '@/domain/warnings';
import type { Project } from '@/types/project';
import { describePumpNotes, formatDutyPoint } from '@/presenters/pump';

type Props = { project: Project };

export function PumpCard({ project }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const { pumpClass, pumpKw, pumpHp } = project.result;

  const power = (
    <View accessible style={styles.power}>
      <Figure value={pumpKw} kind="power" />
      <AppText variant="caption" tone="secondary">
        {formatQuantity(pumpHp, 'horsepower')}
      </AppText>
    </View>
  );

  return (
    <Card variant="rows">
      <InfoRow
        icon={Fan}
        title={t(`pumpClasses.${pumpClass}.name`)}
        description={t(`pumpClasses.${pumpClass}.description`)}
        trailing={power}
      />
      {!isOutsideRange(project.result) && (
        <View style={styles.notes}>
          <AppText variant="help" tone="secondary">
            {t('pump.request')}{' '}
            <AppText variant="help" style={styles.dutyPoint}>
              {formatDutyPoint(project.result, localizer)}
            </AppText>
            .
          </AppText>
          {describePumpNotes(project, localizer).map((note) => (
            <AppText key={note} variant="help" tone="secondary">
              {note}
            </AppText>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  power: { alignItems: 'flex-end' },
  notes: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
    marginTop: -spacing.tiny,
  },
  dutyPoint: { fontFamily: fonts.bold },
});
