import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, typography } from '@/constants/theme';
import { useMaxFontScale } from './FontScaleLimit';

type Props = TextProps & { variant?: keyof typeof typography; color?: string };

export function AppText({ variant = 'body', color = colors.text, style, ...textProps }: Props): ReactElement {
  const maxFontScale = useMaxFontScale();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[typography[variant], { color }, style]}
    />
  );
}
