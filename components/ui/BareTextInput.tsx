import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { colors, sizes, typography } from '@/constants/theme';
import { MAX_INPUT_LENGTH } from '@/utils/inputLength';
import { useMaxFontScale } from './FontScaleLimit';

const MAX_FONT_SCALE = 2;

/** `maxLength` is omitted because it truncates silently. A field validates its length and shows an error. */
export type BareTextInputProps = Omit<TextInputProps, 'label' | 'error' | 'maxLength' | 'ref'> & {
  ref?: Ref<NativeTextInput>;
};

/** Paper's input without its own outline or background, to sit inside a `FieldBox`. */
export function BareTextInput(props: BareTextInputProps): ReactElement {
  const maxFontScale = useMaxFontScale() ?? MAX_FONT_SCALE;
  return (
    <TextInput
      mode="outlined"
      dense
      maxLength={MAX_INPUT_LENGTH}
      maxFontSizeMultiplier={maxFontScale}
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
