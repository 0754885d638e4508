import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts } from '@/constants/theme';
import { SurfaceContext } from '@/contexts/SurfaceContext';
import { AppText } from './AppText';
import { ErrorMessage } from './ErrorMessage';

/** True inside a `FieldRow` that shows the help of its fields in one line. */
export const HasSharedHelpContext = createContext(false);

export type FieldProps = {
  label: string;
  help?: string;
  /** When false, `help` is only the screen reader's hint. */
  showsHelp?: boolean;
  error?: string;
};

type Props = FieldProps & { children: ReactNode };

/** The label above a control, and its error or help under it. */
export function FieldFrame({ label, help, showsHelp = true, error, children }: Props): ReactElement {
  const isOnCard = useContext(SurfaceContext) === 'light';
  const hasSharedHelp = useContext(HasSharedHelpContext);
  return (
    <View style={styles.frame}>
      <AppText variant="label" style={isOnCard && styles.cardLabel}>
        {label}
      </AppText>
      {children}
      {error && <ErrorMessage message={error} />}
      {help && showsHelp && !hasSharedHelp && !error && (
        <AppText variant="help" tone="secondary">
          {help}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  cardLabel: { fontFamily: fonts.medium, fontSize: 14 },
});
