import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from '../../components/ThemeContext.js';
import { RADIUS, TOUCH_TARGET } from '../../utils/theme.js';
import { fitImage, moveFrame, resizeFrame, toPixelRectangle } from './cropGeometry.js';
import DragArea from './DragArea.js';

// Android delivers no touch outside a view's parent, so the canvas has room for half a handle.
const MARGIN = TOUCH_TARGET / 2;
const CORNERS = [
  ['minX', 'minY'],
  ['maxX', 'minY'],
  ['minX', 'maxY'],
  ['maxX', 'maxY'],
];

/** A photo with a frame that can be moved, and resized by its corners. It never mirrors. */
export default function CropEditor({ image, frame, isDisabled, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [bounds, setBounds] = useState(null);
  const startFrameRef = useRef(frame);

  function rememberFrame() {
    startFrameRef.current = frame;
  }

  function measureStage({ nativeEvent: { layout } }) {
    const [width, height] = [layout.width - 2 * MARGIN, layout.height - 2 * MARGIN];
    setBounds(width > 0 && height > 0 ? { width, height } : null);
  }

  const size = bounds && fitImage(image, bounds);
  const rectangle = size && toPixelRectangle(frame, size);

  function dragFrame({ dx, dy }, edges) {
    if (isDisabled) return;
    const drag = { x: dx / size.width, y: dy / size.height };
    const startFrame = startFrameRef.current;
    onChange(edges ? resizeFrame(startFrame, edges, drag) : moveFrame(startFrame, drag));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('scanner.crop.photo')}
      onLayout={measureStage}
      style={[styles.stage, { backgroundColor: colors.viewer }]}
    >
      {size && (
        <View style={[styles.canvas, { direction: 'ltr' }]}>
          <Image source={{ uri: image.uri }} style={size} />
          <DragArea
            onDragStart={rememberFrame}
            onDrag={(gesture) => dragFrame(gesture)}
            style={[
              styles.frame,
              {
                left: MARGIN + rectangle.originX,
                top: MARGIN + rectangle.originY,
                width: rectangle.width,
                height: rectangle.height,
                borderColor: colors.accent,
                boxShadow: `0 0 0 1200px ${colors.backdrop}`,
              },
            ]}
          />
          {CORNERS.map(([xEdge, yEdge]) => (
            <DragArea
              key={xEdge + yEdge}
              testID={`crop-handle-${xEdge}-${yEdge}`}
              onDragStart={rememberFrame}
              onDrag={(gesture) => dragFrame(gesture, [xEdge, yEdge])}
              style={[
                styles.handle,
                { left: frame[xEdge] * size.width, top: frame[yEdge] * size.height },
              ]}
            >
              <View
                style={[
                  styles.knob,
                  { backgroundColor: colors.accent, borderColor: colors.onHeader },
                ]}
              />
            </DragArea>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.header,
    overflow: 'hidden',
  },
  canvas: { position: 'absolute', padding: MARGIN },
  frame: { position: 'absolute', borderWidth: 2 },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { width: 22, height: 22, borderWidth: 3, borderRadius: RADIUS.round },
});
