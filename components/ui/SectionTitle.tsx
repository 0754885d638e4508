import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { AppText } from './AppText';

type Props = { title: string };

export function SectionTitle({ title }: Props): ReactElement {
  return (
    <AppText role="heading" variant="label" tone="secondary" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.small, marginBottom: -spacing.tiny },
});
