import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SettingsErrorBanner } from '@/components/settings/SettingsErrorBanner';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useNotice } from '@/contexts/NoticeContext';
import { useSettings } from '@/contexts/SettingsContext';

/** Switches the app from metric to US units. After the switch, it shows only a failure to save the setting. */
export function UsUnitsOffer(): ReactElement {
  const { t } = useLocalizer();
  const { settings, updateSettings } = useSettings();
  const { showNotice } = useNotice();
  if (settings.unitSystem === 'us') return <SettingsErrorBanner />;

  function switchUnits(): void {
    updateSettings({ unitSystem: 'us' });
    showNotice(t('site.usUnitsNotice'));
  }

  return <TextButton label={t('site.useUsUnits')} onPress={switchUnits} style={styles.button} />;
}

const styles = StyleSheet.create({
  // The touch target overlaps the gaps to the fields above and below.
  button: { marginVertical: -spacing.small },
});
