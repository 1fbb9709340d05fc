import { formatRegNo } from '@dalguji/core/regNo.js';
import Store from 'lucide-react-native/icons/store';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  IconBadge,
  Row,
  Stack,
} from '../../components/index.js';
import { joinParts } from '../../i18n/format.js';

function Party({ side, icon, party }) {
  return (
    <Row gap="md">
      <IconBadge icon={icon} tone="accent" />
      <Stack gap="xxs" grow>
        <AppText variant="caption">{side}</AppText>
        <AppText variant="strong">{party.name}</AppText>
        <AppText variant="label">
          {joinParts(formatRegNo(party.regNo), party.representative)}
        </AppText>
        {party.address ? (
          <AppText variant="secondary">{party.address}</AppText>
        ) : null}
      </Stack>
    </Row>
  );
}

export function PartiesCard({ parties }) {
  const { t } = useTranslation();
  return (
    <Card divided>
      <Party
        side={t('taxInvoices.supplier')}
        icon={Warehouse}
        party={parties.business}
      />
      <Party
        side={t('taxInvoices.buyer')}
        icon={Store}
        party={parties.client}
      />
    </Card>
  );
}
