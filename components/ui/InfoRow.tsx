import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, sizes, spacing } from '@/constants/theme';
import { CardHeader } from './CardHeader';
import { IconDisc } from './IconDisc';
import type { IconComponent } from './icons';
import { layoutStyles } from './layoutStyles';

type Props = {
  icon: IconComponent;
  title: string;
  description: string;
  trailing?: ReactNode;
  /** What `trailing` shows, for screen readers, when the row can be pressed. */
  trailingLabel?: string;
  onPress?: () => void;
  hasChevron?: boolean;
};

/** A row of a `rows` card. */
export function InfoRow({
  icon,
  title,
  description,
  trailing,
  trailingLabel,
  onPress,
  hasChevron = Boolean(onPress),
}: Props): ReactElement {
  const content = (
    <View style={[layoutStyles.row, styles.row]}>
      <IconDisc icon={icon} />
      <View style={layoutStyles.fill}>
        <CardHeader title={title} subtitle={description} trailing={trailing} />
      </View>
      {hasChevron && (
        <ChevronRight size={sizes.icon} color={colors.cardTextSecondary} style={styles.chevron} />
      )}
    </View>
  );
  if (!onPress) return content;

  return (
    <TouchableRipple
      role="button"
      accessibilityLabel={[title, description, trailingLabel].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      rippleColor={colors.rippleOnLight}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingVertical: 14 },
  chevron: { marginHorizontal: -spacing.tiny },
});
