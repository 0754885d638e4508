import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, typography } from '@/constants/theme';

type Props = TextProps & { variant?: keyof typeof typography; color?: string };

export function AppText({ variant = 'body', color = colors.text, style, ...textProps }: Props): ReactElement {
  return <Text {...textProps} style={[typography[variant], { color }, style]} />;
}
