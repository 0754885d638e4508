import type { ReactElement } from 'react';
import { typography } from '@/constants/theme';
import { fitFontSize } from '@/graphics/svg';
import { useCardContentWidth } from '@/hooks/useContentWidth';
import { AppText } from './AppText';

type Props = { text: string };

/** A card's main number. It is already large, so it ignores the font scale and shrinks to stay on one line. */
export function HeroNumber({ text }: Props): ReactElement {
  const width = useCardContentWidth();
  const fontSize = fitFontSize({ characterCount: text.length, width, maxFontSize: typography.hero.fontSize });
  return (
    <AppText variant="hero" allowFontScaling={false} style={{ fontSize }}>
      {text}
    </AppText>
  );
}
