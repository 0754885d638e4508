import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { Sheet } from '@/components/ui/Sheet';
import { colors, radii, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useServices } from '@/contexts/ServicesContext';

type Props = { onClose: () => void };

export function ErrorLogSheet({ onClose }: Props): ReactElement {
  const { t } = useLocalizer();
  const { errorLog } = useServices();
  const { data: entries, error } = useQuery({
    queryKey: ['errorLog'],
    queryFn: () => errorLog.readErrorLog(),
    staleTime: 0,
  });
  const details = error ? String(error) : entries;

  return (
    <Sheet title={t('errorLog.title')} onClose={onClose}>
      {error ? (
        <ErrorMessage message={t('errorLog.unreadable')} />
      ) : (
        <AppText tone="secondary">{t(entries === '' ? 'errorLog.empty' : 'errorLog.help')}</AppText>
      )}
      {Boolean(details) && (
        <AppText selectable variant="caption" style={styles.details}>
          {details}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: { padding: spacing.gap, borderRadius: radii.control, backgroundColor: colors.cardField },
});
