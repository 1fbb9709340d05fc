import { Suspense } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';

export function Scanner({ onScan }) {
  // The library's Camera is a lazy component.
  return (
    <Suspense>
      <Camera
        cameraType={CameraType.Back}
        scanBarcode
        resizeMode="cover"
        onReadCode={({ nativeEvent }) => onScan(nativeEvent.codeStringValue)}
        style={styles.camera}
      />
    </Suspense>
  );
}

const styles = StyleSheet.create({ camera: { flex: 1 } });
