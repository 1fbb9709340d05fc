import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../assets/BrandMark.js';
import { Row } from '../layout/Row.js';
import { AppText } from '../text/AppText.js';

export function Wordmark({ large }) {
  const { t } = useTranslation();
  return (
    <Row gap={large ? 'md' : 'sm'}>
      <BrandMark size={large ? 56 : 34} />
      <AppText
        variant={large ? 'display' : 'title'}
        onBrand
        allowFontScaling={false}
      >
        {t('common.appName')}
      </AppText>
    </Row>
  );
}
