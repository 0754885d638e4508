import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { buildSchematicSvg, SCHEMATIC_SIZE, type Schematic } from '@/graphics/buildSchematicSvg';
import { useCardContentWidth } from '@/hooks/useContentWidth';
import { Card } from './Card';

const ASPECT_RATIO = SCHEMATIC_SIZE.width / SCHEMATIC_SIZE.height;
/** Leaves most of a short screen to the fields and buttons. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.28;
const MAX_HEIGHT = 260;

type Props = { schematic: Schematic };

export function SchematicCard({ schematic }: Props): ReactElement {
  const { t } = useLocalizer();
  const window = useWindowDimensions();
  const height = Math.min(
    useCardContentWidth() / ASPECT_RATIO,
    window.height * MAX_WINDOW_HEIGHT_FRACTION,
    MAX_HEIGHT,
  );

  return (
    <Card variant="dark" style={styles.card}>
      <View accessible role="img" accessibilityLabel={t('schematic.summary')}>
        <SvgXml xml={buildSchematicSvg(schematic, 'screen')} width={height * ASPECT_RATIO} height={height} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});
