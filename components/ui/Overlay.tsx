import { useEffect, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { SurfaceContext } from '@/contexts/SurfaceContext';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { DoubleTapGuard } from './DoubleTapGuard';

type Props = {
  children: ReactNode;
  onClose: () => void;
  /** In dp. On iOS, Paper applies `width` and `maxWidth` to different layers, so a capped percentage is off centre. */
  width: number;
  style?: StyleProp<ViewStyle>;
};

/**
 * Paper's modal, open while mounted. A press on the backdrop and Android Back close it.
 * The second tap of a double tap that opened it reaches neither its content nor its backdrop.
 * Paper's Dialog wraps the same modal but cannot translate the backdrop's label.
 */
export function Overlay({ children, onClose, width, style }: Props): ReactElement {
  const { t } = useLocalizer();
  const { overlayIds, setOverlayIds } = useOverlays();
  const id = useId();
  const isCovered = overlayIds.slice(0, -1).includes(id);
  const isOpening = useDoubleTapGuard();

  // Runs before the portal mounts the content, so that an input with `autoFocus` keeps its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((openId) => openId !== id));
  }, [id, setOverlayIds]);

  return (
    <Portal>
      <Modal
        visible
        dismissable={!isOpening}
        dismissableBackButton
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={[styles.modal, style]}
        contentContainerStyle={{ width }}
      >
        <View aria-hidden={isCovered} collapsable={false}>
          <SurfaceContext value="light">
            <DoubleTapGuard>{children}</DoubleTapGuard>
          </SurfaceContext>
        </View>
      </Modal>
    </Portal>
  );
}

/** A view that screen readers skip while an overlay is open. Paper's modal arranges this only on iOS. */
export function ModalBackgroundView({ children, style }: Pick<Props, 'children' | 'style'>): ReactElement {
  const { overlayIds } = useOverlays();
  return (
    <View aria-hidden={overlayIds.length > 0} collapsable={false} style={style}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  modal: { alignItems: 'center' },
});
