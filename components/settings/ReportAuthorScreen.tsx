import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { BackButton, Header } from '@/components/ui/Header';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useSettings } from '@/contexts/SettingsContext';
import { buildLogoSvg } from '@/graphics/buildLogoSvg';
import type { ReportAuthor } from '@/types/settings';
import { cleanName, isNameTooLong } from '@/utils/names';
import { SettingsErrorBanner } from './SettingsErrorBanner';

/** The iOS phone pad has no space, hyphen or slash with which to separate two numbers. */
const PHONE_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

function isTooLong(text: string): boolean {
  return isNameTooLong(text, MAX_NAME_LENGTH);
}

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
  const [texts, setTexts] = useState(settings.reportAuthor);

  function changeText(field: keyof ReportAuthor, text: string): void {
    setTexts({ ...texts, [field]: text });
    if (isTooLong(text)) return;
    updateSettings({ reportAuthor: { ...settings.reportAuthor, [field]: cleanName(text) } });
  }

  function describeError(text: string): string | undefined {
    return isTooLong(text) ? t('validation.tooLong', { max: MAX_NAME_LENGTH }) : undefined;
  }

  return (
    <Screen
      header={<Header title={t('reportAuthor.title')} leading={<BackButton />} />}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={Object.values(texts).some(isTooLong)}
          onPress={router.back}
        />
      }
    >
      <SettingsErrorBanner />
      <AppText tone="secondary">{t('reportAuthor.help')}</AppText>
      <TextField
        label={t('reportAuthor.businessName')}
        value={texts.businessName}
        error={describeError(texts.businessName)}
        onChangeText={(text) => changeText('businessName', text)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        label={t('reportAuthor.phone')}
        value={texts.phone}
        error={describeError(texts.phone)}
        onChangeText={(text) => changeText('phone', text)}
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
