import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '@/constants/theme';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

const MIN_TEXT_WIDTH = 112;

type Props = { title: string; subtitle?: string; trailing?: ReactNode };

/** A title and subtitle in card colours. `trailing` sits at the right, or under them when space is short. */
export function CardHeader({ title, subtitle, trailing }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={layoutStyles.spreadRow}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="title" color={colors.cardText}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={colors.cardTextSecondary}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1 },
});
