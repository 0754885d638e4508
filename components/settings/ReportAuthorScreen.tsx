import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { BoundedTextField } from '@/components/ui/BoundedTextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { BackButton, Header } from '@/components/ui/Header';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useSettings } from '@/contexts/SettingsContext';
import { buildLogoSvg } from '@/graphics/buildLogoSvg';
import { useFieldValidity } from '@/hooks/useFieldValidity';
import type { ReportAuthor } from '@/types/settings';
import { SettingsErrorBanner } from './SettingsErrorBanner';

/** The iOS phone pad has no space, hyphen or slash with which to separate two numbers. */
const PHONE_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

function AuthorPreview({ businessName, phone }: ReportAuthor): ReactElement | null {
  const { t } = useLocalizer();
  if (businessName === '' && phone === '') return null;
  return (
    <Card style={layoutStyles.row}>
      <SvgXml xml={buildLogoSvg()} width={44} height={44} />
      <View accessible style={layoutStyles.fill}>
        <AppText variant="caption" tone="secondary" style={styles.previewLine}>
          {t('report.preparedBy')}
        </AppText>
        {businessName !== '' && (
          <AppText variant="title" style={styles.previewLine}>
            {businessName}
          </AppText>
        )}
        {phone !== '' && (
          <AppText variant="caption" tone="secondary" style={styles.previewLine}>
            {phone}
          </AppText>
        )}
      </View>
    </Card>
  );
}

/** Saves each valid change, so that leaving the screen does not lose it. */
function ReportAuthorForm(): ReactElement {
  const { t } = useLocalizer();
  const { settings, updateSettings } = useSettings();
  const { hasInvalidField, setFieldValidity } = useFieldValidity();

  function changeText(field: keyof ReportAuthor, text: string, isValid: boolean): void {
    setFieldValidity(field, isValid);
    updateSettings({ reportAuthor: { ...settings.reportAuthor, [field]: text } });
  }

  return (
    <Screen
      header={<Header title={t('reportAuthor.title')} leading={<BackButton />} />}
      footer={<Button label={t('common.done')} isDisabled={hasInvalidField} onPress={router.back} />}
    >
      <SettingsErrorBanner />
      <AppText tone="secondary">{t('reportAuthor.help')}</AppText>
      <BoundedTextField
        label={t('reportAuthor.businessName')}
        initialText={settings.reportAuthor.businessName}
        maxLength={MAX_NAME_LENGTH}
        onChange={(text, isValid) => changeText('businessName', text, isValid)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BoundedTextField
        label={t('reportAuthor.phone')}
        initialText={settings.reportAuthor.phone}
        maxLength={MAX_NAME_LENGTH}
        onChange={(text, isValid) => changeText('phone', text, isValid)}
        keyboardType={PHONE_KEYBOARD_TYPE}
        autoComplete="tel"
      />
      <AuthorPreview {...settings.reportAuthor} />
    </Screen>
  );
}

export function ReportAuthorScreen(): ReactElement {
  const { isLoaded } = useSettings();
  // When Retry loads the stored settings, the key restarts the form from them.
  return <ReportAuthorForm key={String(isLoaded)} />;
}

const styles = StyleSheet.create({
  previewLine: { textAlign: 'right' },
});
