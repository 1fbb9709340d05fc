import { Row } from '../layout/Row.js';
import { AppText } from './AppText.js';

export function SectionTitle({ title, action }) {
  return (
    <Row spread>
      <AppText variant="strong" tone="brand" role="heading">
        {title}
      </AppText>
      {action}
    </Row>
  );
}
