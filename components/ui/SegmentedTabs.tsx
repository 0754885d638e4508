import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { colors, fonts, radii, sizes, spacing } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { AppText } from './AppText';
import type { IconComponent } from './icons';

/** Segment widths at the default font size. Paper truncates labels, so narrower segments drop the icon, then stack. */
const MIN_WIDTH_WITH_ICON = 112;
const MIN_WIDTH_IN_ROW = 90;
const MIN_WIDTH_WITH_ICON_ABOVE = 62;
/** With more tabs, each icon sits above a smaller label. */
const MAX_INLINE_TAB_COUNT = 3;

/** Paper pads each segment by a fixed 16 dp. A label may extend this far into that padding. */
const LABEL_OVERFLOW = 12;
const PAPER_VERTICAL_PADDING = 9;
const LABEL_LINE_HEIGHT = 20;

/** Paper rounds a segment's ripple by five times the theme's roundness. */
const SEGMENT_THEME = { roundness: radii.inner / 5 };

type Tab<Value> = { value: Value; label: string; icon?: IconComponent; isDisabled?: boolean };

type Props<Value extends string> = { tabs: Tab<Value>[]; value: Value; onChange: (value: Value) => void };

type Layout = 'iconBeside' | 'iconAbove' | 'labelOnly' | 'stacked';

function selectLayout(segmentWidth: number, tabCount: number): Layout {
  if (segmentWidth >= MIN_WIDTH_WITH_ICON) return 'iconBeside';
  if (tabCount > MAX_INLINE_TAB_COUNT && segmentWidth >= MIN_WIDTH_WITH_ICON_ABOVE) return 'iconAbove';
  return segmentWidth >= MIN_WIDTH_IN_ROW ? 'labelOnly' : 'stacked';
}

export function SegmentedTabs<Value extends string>({ tabs, value, onChange }: Props<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const segmentWidth = useContentWidth() / tabs.length / fontScale;
  const layout = selectLayout(segmentWidth, tabs.length);
  const isStacked = layout === 'stacked';

  const buttons = tabs.map((tab) => ({
    value: tab.value,
    ...buildContent(tab, layout),
    accessibilityLabel: tab.label,
    disabled: tab.isDisabled,
    checkedColor: colors.cardText,
    uncheckedColor: colors.text,
    labelStyle: [styles.label, layout === 'iconAbove' && styles.emptyLabel],
    style: [
      styles.segment,
      isStacked && styles.stackedSegment,
      tab.value === value && styles.selectedSegment,
    ],
  }));

  return (
    <SegmentedButtons
      value={value}
      onValueChange={onChange}
      buttons={buttons}
      theme={SEGMENT_THEME}
      style={[styles.track, isStacked && styles.stackedTrack]}
    />
  );
}

/** Paper puts the icon beside the label, so for `iconAbove` the icon slot draws both. */
function buildContent(
  { label, icon: Icon }: Tab<string>,
  layout: Layout,
): { label?: string; icon?: (props: { color: string }) => ReactElement } {
  if (!Icon || layout === 'labelOnly' || layout === 'stacked') return { label };

  const isIconAbove = layout === 'iconAbove';
  return {
    label: isIconAbove ? undefined : label,
    icon: ({ color }) => (
      <View style={isIconAbove ? styles.iconAbove : styles.icon}>
        <Icon size={18} color={color} />
        {isIconAbove && (
          <AppText variant="badge" color={color}>
            {label}
          </AppText>
        )}
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  track: {
    padding: spacing.tiny - 1,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  stackedTrack: { flexDirection: 'column' },
  segment: {
    minWidth: 0,
    borderWidth: 0,
    borderColor: colors.transparent,
    // Paper squares the corners between segments, with both the shorthand and the single-corner properties.
    borderRadius: radii.inner,
    borderTopLeftRadius: radii.inner,
    borderTopRightRadius: radii.inner,
    borderBottomLeftRadius: radii.inner,
    borderBottomRightRadius: radii.inner,
  },
  stackedSegment: { flex: 0, flexBasis: 'auto' },
  selectedSegment: { backgroundColor: colors.accent },
  label: {
    fontFamily: fonts.semiBold,
    lineHeight: LABEL_LINE_HEIGHT,
    paddingVertical: (sizes.touchTarget - LABEL_LINE_HEIGHT) / 2 - PAPER_VERTICAL_PADDING,
    marginHorizontal: -LABEL_OVERFLOW,
    maxWidth: sizes.maxContentWidth,
  },
  emptyLabel: { marginHorizontal: 0 },
  iconAbove: { alignItems: 'center', marginHorizontal: -spacing.gutter, marginVertical: -2 },
  icon: { marginLeft: -LABEL_OVERFLOW, marginRight: LABEL_OVERFLOW },
});
