import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/index.js';
import { marginByClient, marginByProduct } from '../../db/queries/reports.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { formatDay, formatQuantity, joinParts } from '../../i18n/format.js';
import { MarginCard } from './MarginCard.js';
import { Overview, SalesSplit } from './Overview.js';
import { VatReport } from './VatReport.js';

/** `describe(row)` gives a row's title and subtitle, and the [screen, params] that it `opens`. */
function MarginList({ describe, ...list }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addSale = () => navigation.navigate('DocumentForm', { kind: 'sale' });

  const largest = list.query.rows.reduce(
    (most, row) => Math.max(most, row.sales),
    0,
  );

  function renderRow(row) {
    const { opens, ...words } = describe(row);
    return (
      <MarginCard
        figures={row}
        largest={largest}
        {...words}
        onPress={() => navigation.push(...opens)}
      />
    );
  }

  return (
    <PagedList
      renderRow={renderRow}
      empty={{
        icon: ChartColumn,
        title: t('documents.sale.empty'),
        action: { label: t('documents.sale.new'), onPress: addSale },
      }}
      {...list}
    />
  );
}

function Ranking({ report, queryFn, describe }) {
  const query = usePagedQuery(queryFn, report.period);
  return (
    <MarginList
      query={query}
      header={query.rows.length > 0 && <SalesSplit figures={report} />}
      describe={describe}
    />
  );
}

function DaysPage({ report }) {
  const { t } = useTranslation();
  return (
    <MarginList
      query={{ rows: report.days }}
      header={<Overview report={report} />}
      describe={({ date, count }) => ({
        title: formatDay(date),
        subtitle: t('reports.documents', { count }),
        opens: ['Sales', { date }],
      })}
    />
  );
}

function ProductsPage({ report }) {
  return (
    <Ranking
      report={report}
      queryFn={marginByProduct}
      describe={({ id, name, spec, code, qty, unit }) => ({
        title: nameWithSize({ name, spec }),
        subtitle: joinParts(code, formatQuantity(qty, unit)),
        opens: ['ProductStock', { productId: id }],
      })}
    />
  );
}

function ClientsPage({ report }) {
  const { t } = useTranslation();
  return (
    <Ranking
      report={report}
      queryFn={marginByClient}
      describe={({ id, name, count }) => ({
        title: name,
        subtitle: t('reports.documents', { count }),
        opens: ['Client', { clientId: id }],
      })}
    />
  );
}

function VatPage({ report }) {
  return (
    <PagedList query={{ rows: [] }} header={<VatReport vat={report.vat} />} />
  );
}

export const PAGES = {
  days: DaysPage,
  products: ProductsPage,
  clients: ClientsPage,
  vat: VatPage,
};
