import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { BackButton, Header } from '@/components/ui/Header';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '@/constants/limits';
import { colors } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useSettings } from '@/contexts/SettingsContext';
import { buildLogoSvg } from '@/graphics/buildLogoSvg';
import type { ReportAuthor } from '@/types/settings';
import { SettingsErrorBanner } from './SettingsErrorBanner';

function AuthorPreview({ businessName, phone }: ReportAuthor): ReactElement | null {
  const { t } = useLocalizer();
  if (businessName === '' && phone === '') return null;
  return (
    <Card style={layoutStyles.row}>
      <SvgXml xml={buildLogoSvg()} width={44} height={44} />
      <View accessible style={layoutStyles.fill}>
        <AppText variant="caption" color={colors.cardTextSecondary} style={styles.previewLine}>
          {t('report.preparedBy')}
        </AppText>
        {businessName !== '' && (
          <AppText variant="title" color={colors.cardText} style={styles.previewLine}>
            {businessName}
          </AppText>
        )}
        {phone !== '' && (
          <AppText variant="caption" color={colors.cardTextSecondary} style={styles.previewLine}>
            {phone}
          </AppText>
        )}
      </View>
    </Card>
  );
}

/** Saves on each change, so that leaving the screen loses nothing. */
export function ReportAuthorScreen(): ReactElement {
  const { t } = useLocalizer();
  const { settings, updateSettings } = useSettings();
  const { businessName, phone } = settings.reportAuthor;

  function updateAuthor(changes: Partial<ReportAuthor>): void {
    updateSettings({ reportAuthor: { businessName, phone, ...changes } });
  }

  return (
    <Screen
      header={<Header title={t('reportAuthor.title')} leading={<BackButton />} />}
      footer={<Button label={t('common.done')} onPress={router.back} />}
    >
      <SettingsErrorBanner />
      <AppText color={colors.textSecondary}>{t('reportAuthor.help')}</AppText>
      <TextField
        label={t('reportAuthor.businessName')}
        value={businessName}
        onChangeText={(text) => updateAuthor({ businessName: text })}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        label={t('reportAuthor.phone')}
        value={phone}
        onChangeText={(text) => updateAuthor({ phone: text })}
        maxLength={MAX_PHONE_LENGTH}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <AuthorPreview businessName={businessName.trim()} phone={phone.trim()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  previewLine: { textAlign: 'right' },
});
