import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HeroNumber } from '@/components/ui/HeroNumber';
import { IconDisc } from '@/components/ui/IconDisc';
import { NumberField } from '@/components/ui/NumberField';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { colors, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { getValidValue } from '@/utils/numberEntry';
import { useDraftForm } from '@/draft/useDraftForm';

export function DirectFields(): ReactElement {
  const { t, inputFormat, formatMagnitude } = useLocalizer();
  const { control } = useDraftForm();
  const volumeM3 = getValidValue(
    useWatch({ control, name: 'demand.directVolumeM3' }),
    'directVolumeM3',
    inputFormat,
  );

  return (
    <>
      <NumberField parentPath="demand" field="directVolumeM3" />
      {volumeM3 === null ? (
        <PlaceholderCard icon={Droplets} message={t(`demand.direct.${inputFormat.unitSystem}.placeholder`)} />
      ) : (
        <Card style={styles.echo}>
          <IconDisc icon={Droplets} />
          <View accessible style={styles.amount}>
            <HeroNumber text={formatMagnitude(volumeM3, 'volumeInLitres')} />
            <AppText color={colors.cardTextSecondary}>
              {t(`demand.direct.${inputFormat.unitSystem}.caption`)}
            </AppText>
          </View>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  echo: { alignItems: 'center', gap: spacing.small },
  amount: { alignItems: 'center' },
});
