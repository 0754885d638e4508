import { useState, type ReactElement } from 'react';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { RadioOption } from './RadioOption';
import { Sheet } from './Sheet';

type Props<Value> = {
  title: string;
  message: string;
  /** The first is recommended and preselected. */
  options: { value: Value; title: string; description: string }[];
  onConfirm: (value: Value) => void;
  onClose: () => void;
};

export function QuestionSheet<Value extends string>({
  title,
  message,
  options,
  onConfirm,
  onClose,
}: Props<Value>): ReactElement {
  const { t } = useLocalizer();
  const [selectedValue, setSelectedValue] = useState(options[0].value);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.continue')} onPress={() => onConfirm(selectedValue)} />}
    >
      <AppText tone="secondary">{message}</AppText>
      {options.map(({ value, ...texts }, index) => (
        <RadioOption
          key={value}
          {...texts}
          isSelected={value === selectedValue}
          isRecommended={index === 0}
          onPress={() => setSelectedValue(value)}
        />
      ))}
    </Sheet>
  );
}
