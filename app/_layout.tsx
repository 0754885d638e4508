import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { LaunchGate } from '@/components/app/LaunchGate';
import { useNoticeExpiry } from '@/contexts/NoticeContext';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

/** Keeps the tabs under a screen that a link opened, so that Back leads to Projects. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  useNoticeExpiry();

  return (
    <ThemeProvider value={DarkTheme}>
      <LaunchGate>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          {/* The iOS back swipe cannot be intercepted, and leaving a changed draft needs a confirmation. */}
          <Stack.Screen name="draft" options={{ gestureEnabled: false }} />
        </Stack>
      </LaunchGate>
    </ThemeProvider>
  );
}
