import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { FlexibleCell } from './FlexibleCell';
import { layoutStyles } from './layoutStyles';

type Props = { title: string; subtitle?: string; trailing?: ReactNode };

/** A title and subtitle in card colours. `trailing` sits at the right, or under them when space is short. */
export function CardHeader({ title, subtitle, trailing }: Props): ReactElement {
  return (
    <View style={layoutStyles.spreadRow}>
      <FlexibleCell>
        <AppText variant="title">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </FlexibleCell>
      {trailing}
    </View>
  );
}
