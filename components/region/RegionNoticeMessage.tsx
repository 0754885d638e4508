import Crosshair from 'lucide-react-native/icons/crosshair';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertBanner } from '@/components/ui/AlertBanner';
import type { IconComponent } from '@/components/ui/icons';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { describeRegionNotice } from '@/presenters/regionNotice';
import type { RegionIndex } from '@/utils/regions/regionIndex';
import type { RegionNotice } from '@/utils/regionSearch';

const ICONS: Partial<Record<RegionNotice, IconComponent>> = {
  invalidCoordinates: Crosshair,
  coordinatesOutOfRange: Crosshair,
  linkWithoutCoordinates: Link2Off,
};

type Props = { notice: RegionNotice; regionIndex: RegionIndex; hasMatches: boolean; action: ReactNode };

/** A banner when `hasMatches`, otherwise an empty state with `action`. */
export function RegionNoticeMessage({ notice, regionIndex, hasMatches, action }: Props): ReactElement {
  const { title, message } = describeRegionNotice(notice, regionIndex, useLocalizer());
  useAnnouncement(title);
  if (hasMatches) return <AlertBanner severity="info" title={title} message={message} />;

  return (
    <View style={styles.status}>
      <StatusMessage icon={ICONS[notice] ?? MapPinOff} title={title} message={message}>
        {action}
      </StatusMessage>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: spacing.gap },
});
