import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useLocalizer } from '@/contexts/LocalizerContext';

type Props = {
  children: ReactNode;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
};

/**
 * Paper's modal, open while mounted. A press on the backdrop and Android Back close it.
 * Paper's Dialog wraps the same modal but cannot translate the backdrop's label.
 */
export function Overlay({ children, onClose, style, contentStyle }: Props): ReactElement {
  const { t } = useLocalizer();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={style}
        contentContainerStyle={contentStyle}
      >
        {children}
      </Modal>
    </Portal>
  );
}
