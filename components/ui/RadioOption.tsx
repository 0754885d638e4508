import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, sizes } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { Badge } from './Badge';
import { CardHeader } from './CardHeader';
import { layoutStyles } from './layoutStyles';
import { OptionRow } from './OptionRow';

type Props = {
  title: string;
  description: string;
  isSelected: boolean;
  isRecommended?: boolean;
  onPress: () => void;
};

export function RadioOption({ title, description, isSelected, isRecommended, onPress }: Props): ReactElement {
  const { t } = useLocalizer();
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <OptionRow label={`${title}, ${description}`} isSelected={isSelected} onPress={onPress}>
      <View style={layoutStyles.row}>
        <Icon size={sizes.iconLarge} color={isSelected ? colors.cardText : colors.cardTextSecondary} />
        <View style={layoutStyles.fill}>
          <CardHeader
            title={title}
            subtitle={description}
            trailing={isRecommended && <Badge tone="accent" label={t('common.recommended')} />}
          />
        </View>
      </View>
    </OptionRow>
  );
}
