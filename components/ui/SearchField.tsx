import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { SurfaceContext } from '@/contexts/SurfaceContext';
import { isInputTruncated } from '@/utils/inputLength';
import { BareTextInput } from './BareTextInput';
import { ErrorMessage } from './ErrorMessage';
import { FieldBox } from './FieldBox';
import { IconButton } from './IconButton';

type Props = {
  label: string;
  query: string;
  onChange: (query: string) => void;
  isDark?: boolean;
  autoFocus?: boolean;
};

export function SearchField({ label, query, onChange, isDark = false, autoFocus }: Props): ReactElement {
  const { t } = useLocalizer();
  const [isFocused, setIsFocused] = useState(false);
  const secondaryColor = isDark ? colors.textSecondary : colors.cardTextSecondary;

  return (
    <View style={styles.field}>
      <FieldBox isFocused={isFocused} style={isDark && styles.darkBox}>
        <Search size={sizes.icon} color={secondaryColor} style={styles.icon} />
        <BareTextInput
          role="searchbox"
          accessibilityLabel={label}
          placeholder={label}
          placeholderTextColor={secondaryColor}
          textColor={isDark ? colors.text : colors.cardText}
          value={query}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
        />
        {query !== '' && (
          <SurfaceContext value={isDark ? 'dark' : 'light'}>
            <IconButton label={t('common.clearSearch')} icon={X} onPress={() => onChange('')} />
          </SurfaceContext>
        )}
      </FieldBox>
      {isInputTruncated(query) && <ErrorMessage message={t('errors.inputTruncated')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  darkBox: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.surfaceBorder },
  icon: { marginLeft: spacing.gutter, marginRight: -spacing.small },
});
