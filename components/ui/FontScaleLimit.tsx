import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

export const FONT_SCALE_LIMIT = 1.3;
const MIN_LARGE_FONT_SCALE = 1.2;

const MaxFontScaleContext = createContext<number | undefined>(undefined);

type Props = { children: ReactNode };

/** Caps the font scale of each `AppText` in a part that does not scroll, to leave space for the content that does. */
export function FontScaleLimit({ children }: Props): ReactElement {
  return <MaxFontScaleContext value={FONT_SCALE_LIMIT}>{children}</MaxFontScaleContext>;
}

/** Undefined outside a `FontScaleLimit`. */
export function useMaxFontScale(): number | undefined {
  return useContext(MaxFontScaleContext);
}

/** True at a system font scale where decoration is omitted, to leave its space to the text. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
