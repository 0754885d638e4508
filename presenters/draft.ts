import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { Localizer } from '@/i18n/localizer';
import type { Draft } from '@/types/draft';
import { cleanName } from '@/utils/names';
import { appendSuffix } from '@/utils/text';

type DraftDescription = { title: string; name: string; discardTitle: string; discardMessage: string };

export function describeDraft({ createdAt, values }: Draft, { t }: Localizer): DraftDescription {
  const kind = createdAt === null ? 'new' : 'edit';
  const name = appendSuffix(cleanName(values.site.name), '', MAX_NAME_LENGTH);
  return {
    title: t(`draft.${kind}.title`),
    name: name || t('draft.unnamed'),
    discardTitle: name ? t(`draft.${kind}.discardTitle`, { name }) : t(`draft.${kind}.discardUnnamedTitle`),
    discardMessage: t(`draft.${kind}.discardMessage`),
  };
}
