import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { createEmitter } from './createEmitter.js';

const BAR_WIDTHS = [1, 1, 3, 1, 2, 1, 1, 3, 2, 1, 1, 2, 3, 1, 1, 2, 1, 3, 1, 1];

function SamplePack() {
  return (
    <Svg
      viewBox="0 0 240 360"
      preserveAspectRatio="xMidYMid slice"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={240} height={360} fill="#4a4038" />
      <Rect x={30} y={50} width={180} height={270} rx={14} fill="#c8643c" />
      <Rect x={62} y={150} width={116} height={60} rx={4} fill="#f4efe6" />
      {BAR_WIDTHS.map((width, index) => (
        <Rect key={index} x={72 + index * 5} y={158} width={width} height={44} fill="#1c1917" />
      ))}
    </Svg>
  );
}

/** `answer` is the permission status after the user is asked. `showBarcode` puts one in view. */
export function createFakeCamera({
  status = 'granted',
  answer = 'granted',
  isBroken = false,
} = {}) {
  const barcodes = createEmitter();
  let preview = null;

  function BarcodeCamera({ isTorchOn, onBarcode, onError }) {
    useEffect(() => barcodes.subscribe(onBarcode), [onBarcode]);
    useEffect(() => {
      if (isBroken) onError();
    }, [onError]);
    useEffect(() => {
      preview = { isTorchOn };
      return () => {
        preview = null;
      };
    }, [isTorchOn]);
    return <SamplePack />;
  }

  const camera = {
    BarcodeCamera,
    status,
    showBarcode: barcodes.emit,
    /** Returns `{ isTorchOn }` while the camera runs, and null otherwise. */
    getPreview: () => preview,
    getPermissionStatus: async () => camera.status,
    async requestPermission() {
      camera.status = answer;
      return answer;
    },
  };
  return camera;
}
