import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ButtonRow, Sheet } from '../index.js';
import { SignaturePad } from './SignaturePad.js';

function Signing({ onDone, onClose }) {
  const { t } = useTranslation();
  const [path, setPath] = useState('');

  function finish() {
    onDone(path);
    onClose();
  }

  return (
    <>
      <AppText variant="secondary">{t('printing.signature.why')}</AppText>
      <SignaturePad path={path} setPath={setPath} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('printing.signature.clear')}
          disabled={!path}
          onPress={() => setPath('')}
        />
        <Button label={t('common.done')} disabled={!path} onPress={finish} />
      </ButtonRow>
    </>
  );
}

/** Takes the receiver's signature, hands its path data to `onDone`, and closes. */
export function SignatureSheet({ visible, onDone, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('printing.signature.title')}
      onClose={onClose}
      scroll={false}
    >
      <Signing onDone={onDone} onClose={onClose} />
    </Sheet>
  );
}
