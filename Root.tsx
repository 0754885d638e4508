import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppProviders } from '@/components/app/AppProviders';
import type { Services } from '@/services/Services';

// LaunchGate hides the splash screen.
void preventAutoHideAsync();

const routes = require.context('./app', true, /\.tsx$/);

type Props = { services: Services };

export function Root({ services }: Props): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
