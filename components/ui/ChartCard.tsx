import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { spacing } from '@/constants/theme';
import type { ChartFrame } from '@/graphics/buildBarChartSvg';
import type { Chart } from '@/graphics/monthlyCharts';
import { useCardContentWidth } from '@/hooks/useContentWidth';
import { AppText } from './AppText';
import { Card } from './Card';
import { CardHeader } from './CardHeader';
import { layoutStyles } from './layoutStyles';

const LegendItem = memo(function LegendItem({ swatchSvg, label }: Chart['legend'][number]): ReactElement {
  return (
    <View style={styles.legendItem}>
      <SvgXml xml={swatchSvg} width={16} height={16} />
      <AppText variant="caption" tone="secondary" style={layoutStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
});

type Props = {
  title: string;
  height: number;
  buildChart: (frame: ChartFrame) => Chart;
  badge?: ReactNode;
  children?: ReactNode;
};

export function ChartCard({ title, height, buildChart, badge, children }: Props): ReactElement {
  const width = useCardContentWidth();
  const { svg, subtitle, legend, summary } = buildChart({ width, height, medium: 'screen' });

  return (
    <Card>
      <CardHeader title={title} subtitle={subtitle} trailing={badge} />
      <View accessible role="img" accessibilityLabel={`${title}: ${summary}`}>
        <SvgXml xml={svg} width={width} height={height} />
      </View>
      {legend.length > 0 && (
        <View style={styles.legend}>
          {legend.map((item) => (
            <LegendItem key={item.label} {...item} />
          ))}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gap, rowGap: spacing.tiny },
  legendItem: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.tiny },
});
