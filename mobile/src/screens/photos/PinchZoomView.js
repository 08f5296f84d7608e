import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

function createPinchZoom(width, height) {
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY();
  let startFocus = { x: 0, y: 0 };

  // The offset keeps the point that was first pinched between the fingers.
  function applyPinch(event) {
    const zoomFactor = Math.max(event.scale, 1);
    scale.setValue(zoomFactor);
    offset.setValue({
      x: event.focalX - width / 2 - (startFocus.x - width / 2) * zoomFactor,
      y: event.focalY - height / 2 - (startFocus.y - height / 2) * zoomFactor,
    });
  }

  function resetZoom() {
    Animated.spring(scale, { toValue: 1, useNativeDriver: true }).start();
    Animated.spring(offset, { toValue: { x: 0, y: 0 }, useNativeDriver: true }).start();
  }

  const gesture = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => {
      startFocus = { x: focalX, y: focalY };
    })
    .onUpdate(applyPinch)
    .onEnd(resetZoom);
  return { gesture, transform: [...offset.getTranslateTransform(), { scale }] };
}

/** Magnifies `children` while two fingers pinch them. */
export function PinchZoomView({ width, height, children }) {
  const { gesture, transform } = useMemo(() => createPinchZoom(width, height), [width, height]);
  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.viewport, { width, height }]}>
        <Animated.View style={{ width, height, transform }}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
