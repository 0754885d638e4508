import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { typography } from '@/constants/theme';
import { useSurfaceColors } from '@/contexts/SurfaceContext';
import { useMaxFontScale } from './FontScaleLimit';

type Props = TextProps & {
  variant?: keyof typeof typography;
  tone?: 'primary' | 'secondary';
  /** Overrides `tone`, for text on a background that `SurfaceContext` does not describe. */
  color?: string;
};

export function AppText({
  variant = 'body',
  tone = 'primary',
  color,
  style,
  ...textProps
}: Props): ReactElement {
  const maxFontScale = useMaxFontScale();
  const toneColor = useSurfaceColors()[tone];
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[typography[variant], { color: color ?? toneColor }, style]}
    />
  );
}
