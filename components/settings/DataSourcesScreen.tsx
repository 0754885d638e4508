import Leaf from 'lucide-react-native/icons/leaf';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { BackButton, Header } from '@/components/ui/Header';
import { InfoRow } from '@/components/ui/InfoRow';
import { Screen } from '@/components/ui/Screen';
import { DATA_SOURCES } from '@/constants/dataSources';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';

const ICONS = { power: Satellite, fao: Leaf, geoNames: MapPin, pipes: Ruler };

export function DataSourcesScreen(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen header={<Header title={t('dataSources.title')} leading={<BackButton />} />}>
      <AppText tone="secondary">{t('dataSources.introduction')}</AppText>
      {DATA_SOURCES.map((name) => (
        <Card key={name} variant="rows">
          <InfoRow
            icon={ICONS[name]}
            title={t(`dataSources.${name}.name`)}
            description={t(`dataSources.${name}.subject`)}
          />
          <AppText variant="help" tone="secondary" style={styles.credit}>
            {t(`dataSources.${name}.credit`)}
          </AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  credit: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
