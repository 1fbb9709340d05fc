import { formatRegNo } from '@dalguji/core/regNo.js';
import { useTranslation } from 'react-i18next';
import { Card, KeyValue } from '../../components/index.js';
import { formatWon } from '../../i18n/format.js';
import { LocationNotice } from './LocationNotice.js';

const hoursOf = ({ receiveFrom, receiveUntil }) =>
  (receiveFrom || receiveUntil) &&
  `${receiveFrom ?? ''} ~ ${receiveUntil ?? ''}`.trim();

/** Everything that is known of a client, under `children`. */
export function ClientDetails({ client, children }) {
  const { t } = useTranslation();
  const fact = (field, value = client[field]) => (
    <KeyValue label={t(`clients.fields.${field}`)} value={value} />
  );
  return (
    <>
      {children}
      <Card>
        {fact('type', t(`common.clientTypes.${client.type}`))}
        {fact('code')}
        {fact('contact')}
        <KeyValue label={t('common.phone')} value={client.phone} />
        <KeyValue label={t('common.address')} value={client.address} />
        {client.lat !== null && <LocationNotice client={client} />}
        {fact('note')}
        {fact('hours', hoursOf(client))}
        {fact('usualDriverId', client.driverName)}
        {fact('regNo', formatRegNo(client.regNo))}
        {fact('representative')}
        {fact('businessType')}
        {fact('businessItem')}
        {fact('email')}
        {client.creditLimit !== null &&
          fact('creditLimit', formatWon(client.creditLimit))}
        {client.termsDays !== null &&
          fact('termsDays', t('clients.days', { count: client.termsDays }))}
      </Card>
    </>
  );
}
