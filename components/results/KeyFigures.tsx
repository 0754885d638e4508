import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Gauge from 'lucide-react-native/icons/gauge';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Figure } from '@/components/ui/Figure';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { colors, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { SizingResult } from '@/types/sizingResult';
import { listKeyFigures, type KeyFigure } from '@/presenters/designPoint';

const MIN_TILE_WIDTH = 136;
/** Widens the tiles for a figure of more than seven characters, so that it is not broken across lines. */
const TILE_WIDTH_PER_CHARACTER = 18;
const ICONS = { flow: Droplets, velocity: Gauge, energy: Zap, dailyWater: Droplet };

type Props = { result: SizingResult };

export function KeyFigures({ result }: Props): ReactElement {
  const { t, formatMagnitude } = useLocalizer();
  const figures = listKeyFigures(result);
  const characterCounts = figures.map(({ value, kind }) => formatMagnitude(value, kind).length);
  const tileWidth = Math.max(MIN_TILE_WIDTH, Math.max(...characterCounts) * TILE_WIDTH_PER_CHARACTER);

  function renderTile({ name, value, kind }: KeyFigure): ReactElement {
    const Icon = ICONS[name];
    return (
      <Card key={name} style={styles.tile}>
        <View style={styles.label}>
          <Icon size={16} color={colors.cardTextSecondary} />
          <AppText variant="caption" tone="secondary" style={layoutStyles.fill}>
            {t(`figures.${name}`)}
          </AppText>
        </View>
        <Figure value={value} kind={kind} />
      </Card>
    );
  }

  return (
    <>
      <Columns minColumnWidth={tileWidth}>{figures.slice(0, 2).map(renderTile)}</Columns>
      <Columns minColumnWidth={tileWidth}>{figures.slice(2).map(renderTile)}</Columns>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: 2, padding: 14, paddingRight: spacing.small },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
