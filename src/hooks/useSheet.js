import { useCallback, useState } from 'react';

/** Whether a sheet is open, and about what. */
export function useSheet() {
  const [{ visible, subject }, setState] = useState({ visible: false });
  const open = useCallback(
    about => setState({ visible: true, subject: about }),
    [],
  );
  const close = useCallback(
    () => setState(state => ({ ...state, visible: false })),
    [],
  );
  return { visible, subject, open, close, props: { visible, onClose: close } };
}
