import Constants from 'expo-constants';
import { router } from 'expo-router';
import Satellite from 'lucide-react-native/icons/satellite';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquareUser from 'lucide-react-native/icons/square-user';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { InfoRow } from '@/components/ui/InfoRow';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useSettings } from '@/contexts/SettingsContext';
import { LANGUAGES, UNIT_SYSTEMS, type Language } from '@/types/settings';
import { joinPhrases } from '@/presenters/detail';
import { ErrorLogSheet } from './ErrorLogSheet';
import { SettingsErrorBanner } from './SettingsErrorBanner';

/** Each language is named in itself, so that it can be found whatever language is shown. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', pt: 'Português' };

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" tone="secondary" style={styles.sectionText}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useLocalizer();
  const { settings, updateSettings } = useSettings();
  const { businessName, phone } = settings.reportAuthor;
  const [isErrorLogOpen, setIsErrorLogOpen] = useState(false);

  return (
    <Screen header={<Header title={t('settings.title')} />} hasTabBar>
      <SettingsErrorBanner />
      <Section title={t('settings.language')}>
        <SegmentedTabs
          tabs={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={settings.language}
          onChange={(language) => updateSettings({ language })}
        />
      </Section>
      <Section title={t('settings.units')}>
        <SegmentedTabs
          tabs={UNIT_SYSTEMS.map((value) => ({ value, label: t(`unitSystems.${value}.name`) }))}
          value={settings.unitSystem}
          onChange={(unitSystem) => updateSettings({ unitSystem })}
        />
        <AppText variant="help" tone="secondary" style={styles.sectionText}>
          {t(`unitSystems.${settings.unitSystem}.note`)}
        </AppText>
      </Section>
      <Section title={t('settings.reports')}>
        <Card variant="rows">
          <InfoRow
            icon={SquareUser}
            title={t('reportAuthor.title')}
            description={joinPhrases([businessName.trim(), phone.trim()]) || t('reportAuthor.description')}
            onPress={() => router.navigate('/report-author')}
          />
        </Card>
      </Section>
      <Section title={t('settings.about')}>
        <Card variant="rows">
          <InfoRow
            icon={Satellite}
            title={t('dataSources.title')}
            description="NASA POWER, FAO-56, GeoNames"
            onPress={() => router.navigate('/data-sources')}
          />
          <Divider isInset />
          <InfoRow
            icon={ShieldCheck}
            title={t('settings.privacy.title')}
            description={t('settings.privacy.description')}
          />
          <Divider isInset />
          <InfoRow
            icon={ScrollText}
            title={t('errorLog.title')}
            description={t('errorLog.description')}
            onPress={() => setIsErrorLogOpen(true)}
          />
        </Card>
      </Section>
      <AlertBanner severity="info" title={t('disclaimer.title')} message={t('disclaimer.message')} />
      <AppText variant="caption" tone="secondary" style={layoutStyles.centeredText}>
        Noria {Constants.expoConfig?.version}
      </AppText>
      {isErrorLogOpen && <ErrorLogSheet onClose={() => setIsErrorLogOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small, paddingTop: spacing.tiny },
  sectionText: { paddingHorizontal: spacing.tiny },
});
