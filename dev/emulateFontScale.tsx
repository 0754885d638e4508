import { createContext, use, type ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** What `forwardRef` returns, which react-native-web's `Text` and `TextInput` both are. */
type ForwardRefComponent = { render: (props: TextProps, ref: unknown) => ReactNode };

/** As on a phone, nested text inherits `maxFontSizeMultiplier`. */
const MaxMultiplierContext = createContext(Infinity);

function scaleComponentText(component: ForwardRefComponent, fontScale: number): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const maxMultiplier = props.maxFontSizeMultiplier ?? use(MaxMultiplierContext);
    const multiplier = props.allowFontScaling === false ? 1 : Math.min(fontScale, maxMultiplier);
    const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
    const style = [
      props.style,
      fontSize !== undefined && { fontSize: fontSize * multiplier },
      lineHeight !== undefined && { lineHeight: lineHeight * multiplier },
    ];
    return (
      <MaxMultiplierContext value={maxMultiplier}>{render({ ...props, style }, ref)}</MaxMultiplierContext>
    );
  };
}

/** Emulates a phone's font size setting, which react-native-web fixes at 1. Call it before the first render. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
  for (const component of [Text, TextInput]) {
    scaleComponentText(component as unknown as ForwardRefComponent, fontScale);
  }
}
