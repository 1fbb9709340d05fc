import { isDay } from '@dalguji/core/days.js';
import { clock } from '@dalguji/core/fields.js';
import { useState } from 'react';
import { Button, Modal, StyleSheet, TextInput, View } from 'react-native';

const isValid = (mode, text) =>
  mode === 'time' ? clock.safeParse(text).success : isDay(text);

/** The system's date or time dialog, around a `Field` with TextInput's props. */
export function DatePicker({
  mode,
  value,
  onPick,
  onCancel,
  Field = TextInput,
}) {
  const [text, setText] = useState(value ?? '');
  const pick = () => isValid(mode, text) && onPick(text);

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Field
            testID="picker"
            mode={mode}
            value={text}
            onChangeText={setText}
            onSubmitEditing={pick}
          />
          <View style={styles.buttons}>
            <Button title="Cancel" color="slategray" onPress={onCancel} />
            <Button title="OK" color="#233E55" onPress={pick} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', backgroundColor: '#0007' },
  dialog: {
    gap: 20,
    margin: 32,
    padding: 24,
    borderRadius: 24,
    backgroundColor: 'white',
  },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: 12 },
});
