import { Sheet } from '../../components/index.js';
import { clientById } from '../../db/queries/clients.js';
import { useQuery } from '../../hooks/useQuery.js';
import { BuyerDetailsForm } from './BuyerDetailsForm.js';

function LoadedForm({ clientId, onSaved }) {
  const { data: client } = useQuery(clientById, { clientId });
  return client ? <BuyerDetailsForm client={client} onSaved={onSaved} /> : null;
}

/** `sheet` is from useSheet, opened with a client's {id, name}. */
export const BuyerDetailsSheet = ({ sheet }) => (
  <Sheet {...sheet.props} title={sheet.subject?.name}>
    <LoadedForm clientId={sheet.subject?.id} onSaved={sheet.close} />
  </Sheet>
);
