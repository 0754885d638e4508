import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { AppText } from './AppText';
import { FONT_SCALE_LIMIT, FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';

/** A longer title, such as a 60-character project name, is set smaller and ignores the font scale. */
const MAX_LARGE_TITLE_LENGTH = 24;

type Props = {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Replaces the yellow rule. */
  rule?: ReactNode;
};

export function Header({ title, leading, trailing, rule }: Props): ReactElement {
  const isLongTitle = title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View>
      <View style={[layoutStyles.contentColumn, styles.bar]}>
        {leading}
        <AppText
          role="heading"
          variant={isLongTitle ? 'title' : 'header'}
          maxFontSizeMultiplier={isLongTitle ? 1 : FONT_SCALE_LIMIT}
          style={[layoutStyles.fill, !leading && styles.titleWithoutLeading]}
        >
          {title}
        </AppText>
        <FontScaleLimit>{trailing}</FontScaleLimit>
      </View>
      {rule ?? <View style={styles.rule} />}
    </View>
  );
}

export const BackButton = memo(function BackButton(): ReactElement {
  const { t } = useLocalizer();
  return <IconButton label={t('common.back')} icon={ArrowLeft} onPress={router.back} />;
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    gap: spacing.tiny,
    padding: spacing.tiny,
  },
  titleWithoutLeading: { paddingLeft: spacing.gap },
  rule: { height: sizes.rule, backgroundColor: colors.accent },
});
