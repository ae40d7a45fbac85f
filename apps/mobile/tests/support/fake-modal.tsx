import { useEffect, useRef } from 'react';
import { Platform, type ModalProps } from 'react-native';

const PresetModal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default;

/** The Jest preset's Modal, plus the `onDismiss` call that iOS makes after a modal is hidden. */
export function FakeModal(props: ModalProps) {
  const { visible, onDismiss } = props;
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  }, [onDismiss, visible]);

  return <PresetModal {...props} />;
}
