import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { projectNameSchema } from '@/draft/draftSchema';
import { useDraftForm } from '@/draft/useDraftForm';
import { useFormField } from '@/hooks/useFormField';

export function NameField(): ReactElement {
  const { t } = useLocalizer();
  const { control } = useDraftForm();
  const { ref, value, error, changeValue } = useFormField({ control, name: 'site.name' });
  const issue = projectNameSchema.safeParse(value).error?.issues[0];
  const errorKey = issue?.message === 'tooLong' ? 'validation.nameTooLong' : 'validation.nameRequired';
  const showsError = issue && (value !== '' || error);

  return (
    <TextField
      ref={ref}
      label={t('site.name')}
      placeholder={t('site.namePlaceholder')}
      value={value}
      onChangeText={changeValue}
      error={showsError ? t(errorKey, { max: MAX_NAME_LENGTH }) : undefined}
      autoCorrect={false}
    />
  );
}
