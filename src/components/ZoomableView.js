import { useMemo, useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MAXIMUM_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

function clampValue(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the zoom state. It lives outside React, so that a gesture re-renders nothing. */
function createZoom() {
  const state = { scale: 1, x: 0, y: 0 };
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY();
  return {
    state,
    style: { transform: [...offset.getTranslateTransform(), { scale }] },
    update(changes, { width, height }) {
      Object.assign(state, changes);
      state.scale = clampValue(state.scale, 1, MAXIMUM_SCALE);
      const overflow = (state.scale - 1) / 2;
      state.x = clampValue(state.x, -width * overflow, width * overflow);
      state.y = clampValue(state.y, -height * overflow, height * overflow);
      scale.setValue(state.scale);
      offset.setValue({ x: state.x, y: state.y });
    },
  };
}

/** Pinch or double-tap to zoom. While not zoomed, a swipe calls `onSwipe` with 'left' or 'right'. */
export default function ZoomableView({ onSwipe, children }) {
  const windowSize = useWindowDimensions();
  const [zoom] = useState(createZoom);

  const gesture = useMemo(() => {
    const { state } = zoom;
    const updateZoom = (changes) => zoom.update(changes, windowSize);
    return Gesture.Simultaneous(
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => updateZoom({ scale: state.scale * scaleChange })),
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .onStart(() => updateZoom({ scale: state.scale > 1 ? 1 : DOUBLE_TAP_SCALE })),
      Gesture.Pan()
        .withTestId('zoomable-pan')
        .runOnJS(true)
        .maxPointers(1)
        .onChange(({ changeX, changeY }) =>
          updateZoom({ x: state.x + changeX, y: state.y + changeY }),
        )
        .onEnd(({ translationX }, isSuccessful) => {
          if (isSuccessful && state.scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
            onSwipe(translationX < 0 ? 'left' : 'right');
          }
        }),
    );
  }, [onSwipe, windowSize, zoom]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.content, zoom.style]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
