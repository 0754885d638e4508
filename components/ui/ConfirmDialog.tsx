import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Action } from './AlertBanner';
import { AppText } from './AppText';
import { Button } from './Button';
import { Columns } from './Columns';
import { FontScaleLimit, useHasLargeText } from './FontScaleLimit';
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

/** The confirmation of a destructive action, open while mounted. `title` and `message` scroll; the buttons are fixed. */
export function ConfirmDialog({ title, message, confirm, cancel, alternative }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  return (
    <Overlay onClose={cancel.onPress} width={Math.min(width - 2 * spacing.gutter, MAX_WIDTH)}>
      <View style={[styles.dialog, { maxHeight: height * MAX_HEIGHT_FRACTION }]}>
        <ScrollView alwaysBounceVertical={false} persistentScrollbar contentContainerStyle={styles.content}>
          {!hasLargeText && (
            <IconDisc
              icon={Trash}
              diameter={sizes.touchTarget}
              color={colors.destructive}
              backgroundColor={colors.destructiveLight}
            />
          )}
          <FontScaleLimit>
            <AppText role="heading" variant="header">
              {title}
            </AppText>
          </FontScaleLimit>
          <AppText tone="secondary">{message}</AppText>
        </ScrollView>
        <FontScaleLimit>
          <View style={styles.content}>
            {alternative && <Button {...alternative} />}
            <Columns>
              <Button {...cancel} variant="light" style={styles.button} />
              <Button {...confirm} variant="destructive" style={styles.button} />
            </Columns>
          </View>
        </FontScaleLimit>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    gap: 20,
    paddingVertical: spacing.large,
    borderRadius: radii.large,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.gap, paddingHorizontal: spacing.large },
  button: { minWidth: 110 },
});
