import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/index.js';

export function PaperButtons({ paper }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Share2}
        label={t('documents.detail.sharePdf')}
        onPress={paper.sharePdf}
      />
      <Button
        icon={Printer}
        label={t('documents.detail.print')}
        onPress={paper.print}
      />
    </ButtonRow>
  );
}
