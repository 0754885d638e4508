import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function playLightHaptic(): void {
  // On Android, impactAsync needs the VIBRATE permission, which the app does not request.
  if (Platform.OS === 'android') void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key);
  else void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}
