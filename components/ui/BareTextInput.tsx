import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { colors, sizes, typography } from '@/constants/theme';

export type BareTextInputProps = Omit<TextInputProps, 'label' | 'error' | 'ref'> & {
  ref?: Ref<NativeTextInput>;
};

/** Paper's input without its own outline or background, to sit inside a `FieldBox`. */
export function BareTextInput(props: BareTextInputProps): ReactElement {
  return (
    <TextInput
      mode="outlined"
      dense
      maxFontSizeMultiplier={2}
      textColor={colors.cardText}
      placeholderTextColor={colors.cardTextSecondary}
      cursorColor={colors.water}
      selectionColor={colors.waterMedium}
      keyboardAppearance="dark"
      outlineStyle={styles.outline}
      contentStyle={styles.content}
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, backgroundColor: colors.transparent, fontSize: typography.field.fontSize },
  content: {
    minWidth: 0,
    minHeight: sizes.control,
    paddingRight: 0,
    fontFamily: typography.field.fontFamily,
  },
  outline: { borderWidth: 0 },
});
