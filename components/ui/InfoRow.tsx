import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, sizes, spacing } from '@/constants/theme';
import { CardHeader } from './CardHeader';
import { useHasLargeText } from './FontScaleLimit';
import { IconDisc } from './IconDisc';
import type { IconComponent } from './icons';
import { layoutStyles } from './layoutStyles';
import { StatusLine } from './StatusLine';

type Props = {
  icon: IconComponent;
  title: string;
  description: string;
  /** Shown under the description. */
  warning?: string | null;
  trailing?: ReactNode;
  /** What `trailing` shows, for screen readers, when the row can be pressed. */
  trailingLabel?: string;
  onPress?: () => void;
  /** Shown at the end of the row. The default is a chevron when the row can be pressed. */
  actionIcon?: IconComponent | null;
};

/** A row of a `rows` card. */
export function InfoRow({
  icon,
  title,
  description,
  warning,
  trailing,
  trailingLabel,
  onPress,
  actionIcon: ActionIcon = onPress && ChevronRight,
}: Props): ReactElement {
  const hasLargeText = useHasLargeText();
  const content = (
    <View style={[layoutStyles.row, styles.row]}>
      {!hasLargeText && <IconDisc icon={icon} />}
      <View style={layoutStyles.fill}>
        <CardHeader title={title} subtitle={description} trailing={trailing} />
        {warning ? <StatusLine tone="warning" label={warning} /> : null}
      </View>
      {ActionIcon && (
        <View style={styles.actionIcon}>
          <ActionIcon size={sizes.icon} color={colors.cardTextSecondary} />
        </View>
      )}
    </View>
  );
  if (!onPress) return content;

  return (
    <TouchableRipple
      role="button"
      accessibilityLabel={[title, description, trailingLabel, warning].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      rippleColor={colors.rippleOnLight}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingVertical: 14 },
  actionIcon: { marginHorizontal: -spacing.tiny },
});
