import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { colors } from '@/constants/theme';
import { DraftProvider } from '@/contexts/DraftContext';
import { LocalizerProvider } from '@/contexts/LocalizerContext';
import { NoticeProvider } from '@/contexts/NoticeContext';
import { OverlayProvider } from '@/contexts/OverlayContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { SettingsProvider } from '@/contexts/SettingsContext';
import type { Services } from '@/services/Services';
import { createQueryClient } from './createQueryClient';
import { paperTheme } from './paperTheme';

type Props = { services: Services; children: ReactNode };

export function AppProviders({ services, children }: Props): ReactElement {
  const [queryClient] = useState(() => createQueryClient(services.errorLog));

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <KeyboardProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <SettingsProvider>
              <LocalizerProvider>
                <DraftProvider>
                  <NoticeProvider>
                    <OverlayProvider>
                      {/* Innermost, because a Portal loses every context provided under its host. */}
                      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
                    </OverlayProvider>
                  </NoticeProvider>
                </DraftProvider>
              </LocalizerProvider>
            </SettingsProvider>
          </QueryClientProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
