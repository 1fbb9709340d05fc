import { StyleSheet, TextInput, View } from 'react-native';

/** A camera that reads whatever is typed into it. */
export function Scanner({ onScan }) {
  return (
    <View style={styles.camera}>
      <TextInput
        autoFocus
        testID="scanner"
        placeholder="Type a barcode, then Enter"
        onSubmitEditing={event => onScan(event.nativeEvent.text)}
        style={styles.code}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, justifyContent: 'center', backgroundColor: 'black' },
  code: { margin: 32, padding: 12, borderRadius: 8, backgroundColor: 'white' },
});
