import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts } from '@/constants/theme';
import { AppText } from './AppText';
import { ErrorMessage } from './ErrorMessage';

export type FieldProps = { label: string; help?: string; error?: string; isOnCard?: boolean };

type Props = FieldProps & { children: ReactNode };

/** The label above a control, and its error or help under it. */
export function FieldFrame({ label, help, error, isOnCard = false, children }: Props): ReactElement {
  const secondaryColor = isOnCard ? colors.cardTextSecondary : colors.textSecondary;
  return (
    <View style={styles.frame}>
      <AppText variant="label" style={isOnCard && styles.cardLabel}>
        {label}
      </AppText>
      {children}
      {error && <ErrorMessage message={error} isOnCard={isOnCard} />}
      {help && !error && (
        <AppText variant="help" color={secondaryColor}>
          {help}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  cardLabel: { color: colors.cardText, fontFamily: fonts.medium, fontSize: 14 },
});
