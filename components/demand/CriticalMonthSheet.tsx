import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { CardHeader } from '@/components/ui/CardHeader';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { colors, sizes } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import {
  computeCriticalMonthCoverage,
  findCriticalMonth,
  findLowestSunMonth,
} from '@/domain/demand/designMonth';
import type { DemandInput, DesignMonthMode } from '@/types/project';
import type { Region } from '@/types/region';

const MODES = ['critical', 'lowest'] as const;

type Props = {
  demand: DemandInput;
  region: Region;
  onConfirm: (mode: DesignMonthMode) => void;
  onClose: () => void;
};

export function CriticalMonthSheet({ demand, region, onConfirm, onClose }: Props): ReactElement {
  const { t, formatMonth, formatQuantity } = useLocalizer();
  const [selectedMode, setSelectedMode] = useState<DesignMonthMode>('critical');
  const months = {
    critical: formatMonth(findCriticalMonth(demand, region)),
    lowest: formatMonth(findLowestSunMonth(region)),
  };
  // Rounded down, so that a small deficit never reads "only 100%".
  const percent = formatQuantity(Math.floor(computeCriticalMonthCoverage(demand, region) * 100), 'percent');

  function renderOption(mode: (typeof MODES)[number]): ReactElement {
    const isSelected = mode === selectedMode;
    const RadioIcon = isSelected ? CircleCheck : Circle;
    const title = t(`criticalMonth.${mode}.title`, months);
    const description = t(`criticalMonth.${mode}.description`);
    return (
      <OptionRow
        key={mode}
        label={`${title}, ${description}`}
        isSelected={isSelected}
        onPress={() => setSelectedMode(mode)}
      >
        <View style={layoutStyles.row}>
          <RadioIcon size={sizes.iconLarge} color={isSelected ? colors.cardText : colors.cardTextSecondary} />
          <View style={layoutStyles.fill}>
            <CardHeader
              title={title}
              subtitle={description}
              trailing={mode === 'critical' && <Badge tone="accent" label={t('common.recommended')} />}
            />
          </View>
        </View>
      </OptionRow>
    );
  }

  return (
    <Sheet
      title={t('criticalMonth.title', months)}
      onClose={onClose}
      footer={<Button label={t('common.continue')} onPress={() => onConfirm(selectedMode)} />}
    >
      <AppText color={colors.cardTextSecondary}>{t('criticalMonth.message', { ...months, percent })}</AppText>
      {MODES.map(renderOption)}
    </Sheet>
  );
}
