import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

export default function FakeModal({ visible, onDismiss, children }) {
  const wasVisibleRef = useRef(visible);
  useEffect(() => {
    if (wasVisibleRef.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisibleRef.current = visible;
  });
  return visible ? <View>{children}</View> : null;
}
