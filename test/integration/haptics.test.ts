import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { renderDraft, renderResults } from './support/renderApp';
import { pressControl, pressControls } from './support/user';

// On Android, impactAsync needs the VIBRATE permission, which the app does not request.
const expectedHapticMock = Platform.OS === 'ios' ? impactAsync : performAndroidHapticsAsync;

it('plays the haptic of the platform when Calculate saves a project', async () => {
  await renderDraft('hydraulics');

  await pressControl('Calculate');

  expect(expectedHapticMock).toHaveBeenCalledTimes(1);
});

it('plays the haptic of the platform when a deletion is confirmed', async () => {
  await renderResults();

  await pressControls('Delete project', 'Delete');

  expect(expectedHapticMock).toHaveBeenCalledTimes(1);
});
