import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Action } from './AlertBanner';
import { AppText } from './AppText';
import { Button } from './Button';
import { Columns } from './Columns';
import { IconDisc } from './IconDisc';
import { Overlay } from './Overlay';

type Props = {
  title: string;
  message: string;
  confirm: Action;
  cancel: Action;
  /** A third choice, shown above the other two. */
  alternative?: Action;
};

/** Asks before something is deleted or discarded. It is open while mounted. */
export function ConfirmDialog({ title, message, confirm, cancel, alternative }: Props): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Overlay onClose={cancel.onPress} style={styles.overlay} contentStyle={styles.dialog}>
      <ScrollView
        style={{ maxHeight: height * 0.85 }}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <IconDisc
          icon={Trash}
          diameter={sizes.touchTarget}
          color={colors.destructive}
          backgroundColor={colors.destructiveLight}
        />
        <AppText role="heading" variant="header" color={colors.cardText}>
          {title}
        </AppText>
        <AppText color={colors.cardTextSecondary} style={styles.message}>
          {message}
        </AppText>
        {alternative && <Button {...alternative} />}
        <Columns minColumnWidth={110}>
          <Button {...cancel} variant="light" />
          <Button {...confirm} variant="destructive" />
        </Columns>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', paddingHorizontal: 20 },
  dialog: { width: '100%', maxWidth: 400, borderRadius: radii.large, backgroundColor: colors.card },
  content: { gap: spacing.gap, padding: spacing.large },
  message: { marginBottom: spacing.small },
});
