import { useState } from 'react';
import { PanResponder, View } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback.js';

/** Calls `onDragStart`, and then `onDrag({ dx, dy })` with the distance since the touch began. */
export default function DragArea({ onDragStart, onDrag, ...props }) {
  const handleDragStart = useStableCallback(onDragStart);
  const handleDrag = useStableCallback(onDrag);
  const [responder] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => handleDragStart(),
      onPanResponderMove: (_event, gesture) => handleDrag(gesture),
    }),
  );
  return <View {...props} {...responder.panHandlers} />;
}
