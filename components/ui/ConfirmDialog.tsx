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

const MAX_WIDTH = 400;
const MAX_HEIGHT_FRACTION = 0.85;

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
  const { width, height } = useWindowDimensions();
  return (
    <Overlay onClose={cancel.onPress} width={Math.min(width - 2 * spacing.gutter, MAX_WIDTH)}>
      <ScrollView
        style={[styles.dialog, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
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
  dialog: { borderRadius: radii.large, backgroundColor: colors.card },
  content: { gap: spacing.gap, padding: spacing.large },
  message: { marginBottom: spacing.small },
});
