import { PickerIOS } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, fonts } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { Button } from './Button';
import { Sheet } from './Sheet';

export type Option<Value extends string = string> = { value: Value; label: string };

type Props = {
  title: string;
  options: Option[];
  initialValue: string;
  onConfirm: (value: string) => void;
  onClose: () => void;
};

/** The iOS picker. The selection is committed only on Done. */
export function PickerSheet({ title, options, initialValue, onConfirm, onClose }: Props): ReactElement {
  const { t } = useLocalizer();
  const [value, setValue] = useState(initialValue);

  function confirmValue(): void {
    onConfirm(value);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmValue} />}
    >
      <PickerIOS
        themeVariant="light"
        accessibilityLabel={title}
        selectedValue={value}
        onValueChange={(itemValue) => setValue(String(itemValue))}
        itemStyle={styles.item}
      >
        {options.map((option) => (
          <PickerIOS.Item key={option.value} {...option} color={colors.cardText} />
        ))}
      </PickerIOS>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { color: colors.cardText, fontFamily: fonts.medium, fontSize: 18 },
});
