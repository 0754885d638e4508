import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { colors, MOTION_DURATION_MS, sizes, spacing } from '@/constants/theme';
import { Card } from './Card';
import { CardHeader } from './CardHeader';
import type { IconComponent } from './icons';
import { layoutStyles } from './layoutStyles';

type SettingProps = { icon: IconComponent; title: string; summary?: string; onToggle: () => void };

type Props = SettingProps & AccessibilityProps & { indicator: ReactNode; children?: ReactNode };

function SettingCard({
  icon: Icon,
  title,
  summary,
  onToggle,
  indicator,
  children,
  ...accessibilityProps
}: Props): ReactElement {
  return (
    <Card variant="dark" style={styles.card}>
      <TouchableRipple
        {...accessibilityProps}
        accessibilityLabel={title}
        accessibilityHint={summary}
        onPress={() => onToggle()}
        rippleColor={colors.rippleOnDark}
      >
        <View style={[layoutStyles.row, styles.header]}>
          <Icon size={sizes.icon} color={colors.accent} />
          <View style={layoutStyles.fill}>
            <CardHeader title={title} subtitle={summary} />
          </View>
          {indicator}
        </View>
      </TouchableRipple>
      {children}
    </Card>
  );
}

/** A dark card whose `children` show while it is open. */
export function ExpandableCard({
  isOpen,
  children,
  ...setting
}: SettingProps & { isOpen: boolean; children: ReactNode }): ReactElement {
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <SettingCard
      {...setting}
      role="button"
      aria-expanded={isOpen}
      indicator={<Chevron size={sizes.icon} color={colors.text} />}
    >
      {isOpen && (
        <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.content}>
          {children}
        </Animated.View>
      )}
    </SettingCard>
  );
}

/** A dark card that is one switch. */
export function SwitchCard({ isOn, ...setting }: SettingProps & { isOn: boolean }): ReactElement {
  const indicator = (
    <View aria-hidden style={styles.switch}>
      <Switch value={isOn} />
    </View>
  );
  return <SettingCard {...setting} role="switch" aria-checked={isOn} indicator={indicator} />;
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  header: { minHeight: sizes.control, paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
  content: { gap: spacing.gutter, padding: spacing.gutter, paddingTop: spacing.tiny },
  switch: { pointerEvents: 'none' },
});
