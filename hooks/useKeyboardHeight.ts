import { useKeyboardState } from 'react-native-keyboard-controller';

/** The bottom padding that lets a list's last rows scroll above the keyboard. */
export function useKeyboardHeight(): number {
  return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}
