import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { buildSchematicSvg, SCHEMATIC_SIZE, type Schematic } from '@/graphics/buildSchematicSvg';
import { useCardContentWidth } from '@/hooks/useContentWidth';
import { Card } from './Card';

const ASPECT_RATIO = SCHEMATIC_SIZE.width / SCHEMATIC_SIZE.height;
/** Caps the drawing's height, so that the controls stay in a short viewport. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.28;
const MAX_WINDOW_HEIGHT_FRACTION_WITH_CHILDREN = 0.2;
const MAX_HEIGHT = 260;

type Props = { schematic: Schematic; children?: ReactNode };

export function SchematicCard({ schematic, children }: Props): ReactElement {
  const { t } = useLocalizer();
  const window = useWindowDimensions();
  const height = Math.min(
    useCardContentWidth() / ASPECT_RATIO,
    window.height * (children ? MAX_WINDOW_HEIGHT_FRACTION_WITH_CHILDREN : MAX_WINDOW_HEIGHT_FRACTION),
    MAX_HEIGHT,
  );

  return (
    <Card variant="dark">
      <View
        accessible
        role="img"
        accessibilityLabel={t(schematic.outlet === 'field' ? 'schematic.fieldSummary' : 'schematic.summary')}
        style={styles.drawing}
      >
        <SvgXml xml={buildSchematicSvg(schematic, 'screen')} width={height * ASPECT_RATIO} height={height} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'center' },
});
