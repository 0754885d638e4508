import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import type { IconComponent } from './icons';
import { layoutStyles } from './layoutStyles';

type Props = {
  title: string;
  message: string;
  icon?: IconComponent;
  illustration?: ReactNode;
  /** The next step, usually a button. */
  children?: ReactNode;
};

/** An empty or error state, centred in the free space. */
export function StatusMessage({ title, message, icon, illustration, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.text}>
        {icon && <IconDisc icon={icon} diameter={72} />}
        <AppText role="heading" variant="figure" style={layoutStyles.centeredText}>
          {title}
        </AppText>
        <AppText tone="secondary" style={layoutStyles.centeredText}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.large },
  text: { alignItems: 'center', gap: spacing.gap, paddingHorizontal: spacing.small },
});
