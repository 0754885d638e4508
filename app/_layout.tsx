import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { LaunchGate } from '@/components/app/LaunchGate';
import { useNoticeExpiry } from '@/contexts/NoticeContext';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

/** Keeps the tabs under a screen that a link opened, so that Back leads to Projects. */
export const unstable_settings = { anchor: '(tabs)' };

const GUARDED_ROUTES = ['draft', 'projects/[id]/equipment', 'projects/[id]/wiring', 'projects/[id]/quote'];

export default function RootLayout(): ReactElement {
  useNoticeExpiry();

  return (
    <ThemeProvider value={DarkTheme}>
      <LaunchGate>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          {/* The iOS back swipe cannot be intercepted, and leaving these screens can need a confirmation. */}
          {GUARDED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={{ gestureEnabled: false }} />
          ))}
        </Stack>
      </LaunchGate>
    </ThemeProvider>
  );
}
