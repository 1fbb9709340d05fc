import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export function useKeyboardOpen() {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    // iOS announces the keyboard before it moves; Android only afterwards.
    const listeners = [
      Keyboard.addListener('keyboardWillShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardWillHide', () => setOpen(false)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return isOpen;
}
