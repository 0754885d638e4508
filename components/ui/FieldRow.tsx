import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { AppText } from './AppText';
import { HasSharedHelpContext } from './FieldFrame';
import { layoutStyles } from './layoutStyles';

/** Two fields fit side by side on a 360 dp phone, and stack on a narrower one. */
const DEFAULT_MIN_COLUMN_WIDTH = 156;

type Props = {
  children: ReactElement[];
  /** The help of each child, in the same order. */
  helpTexts: string[];
  /** The screen width that each field needs at the default font size. */
  minColumnWidth?: number;
};

/** Overlays all `texts`, so that the height does not change with `activeIndex`. */
function SharedHelp({ texts, activeIndex }: { texts: string[]; activeIndex: number }): ReactElement {
  return (
    <View style={styles.helpStack}>
      {texts.map((text, index) => (
        <AppText
          key={text}
          aria-hidden={index !== activeIndex}
          variant="help"
          tone="secondary"
          style={[styles.help, index !== activeIndex && styles.hiddenHelp]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

/** Fields side by side over one line of help, for the focused field or else the first. Stacked, each shows its own. */
export function FieldRow({
  children,
  helpTexts,
  minColumnWidth = DEFAULT_MIN_COLUMN_WIDTH,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnWidth = (useContentWidth() + spacing.gap) / children.length - spacing.gap;
  const isSideBySide = columnWidth >= minColumnWidth * fontScale;
  const [activeIndex, setActiveIndex] = useState(0);

  return (
    <View style={styles.container}>
      <HasSharedHelpContext value={isSideBySide}>
        <View style={[layoutStyles.stack, isSideBySide && styles.row]}>
          {children.map((child, index) => (
            <View
              key={index}
              collapsable={false}
              onFocus={() => setActiveIndex(index)}
              onBlur={() => setActiveIndex(0)}
              style={isSideBySide && layoutStyles.fill}
            >
              {child}
            </View>
          ))}
        </View>
      </HasSharedHelpContext>
      {isSideBySide && <SharedHelp texts={helpTexts} activeIndex={activeIndex} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: { flexDirection: 'row' },
  helpStack: { flexDirection: 'row' },
  help: { width: '100%', marginRight: '-100%' },
  hiddenHelp: { opacity: 0 },
});
