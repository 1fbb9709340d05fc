import { formatNumber, formatQty } from '../amounts.js';
import { nameWithSize } from '../nameWithSize.js';
import { METHOD_NAMES } from './describe.js';
import { centered, line, pair, slipOf, table } from './slip.js';

const heading = (title, { list, driver }) => [
  centered(title, 'large'),
  centered(`${list.date} ${driver?.displayName ?? ''}`),
];

const goods = rows =>
  table(
    rows.map(row => [nameWithSize(row), formatQty(row.qty), row.unit ?? '']),
  );

/** What goes on the van: the totals, then each stop's goods, last stop first. */
export const loadingSlip = sheet =>
  slipOf(
    heading('상차표', sheet),
    [line('품목별 합계', 'bold'), ...goods(sheet.totals)],
    [centered('싣는 순서 (마지막 배송지부터)')],
    ...sheet.stops.map(stop => [
      line(`${stop.seq}. ${stop.clientName}`, 'bold'),
      ...goods(stop.lines),
    ]),
  );

/** What a driver hands in after a round: the cash, and the goods that came back. */
export const roundSummarySlip = summary =>
  slipOf(
    heading('배송 정산표', summary),
    [
      pair('배송 완료', `${summary.delivered}곳`),
      pair('배송 못 함', `${summary.failed}곳`),
      summary.pending > 0 && pair('남은 배송', `${summary.pending}곳`),
    ],
    [
      pair('매출 합계', formatNumber(summary.salesTotal), 'bold'),
      ...Object.entries(METHOD_NAMES).map(([method, name]) =>
        pair(`수금(${name})`, formatNumber(summary.received[method])),
      ),
      pair('외상', formatNumber(summary.onCredit)),
      summary.offOldDebt > 0 &&
        pair('지난 외상 정리', formatNumber(-summary.offOldDebt)),
    ],
    [pair('인계할 현금', `${formatNumber(summary.received.cash)}원`, 'tall')],
    [
      summary.comingBack.length > 0 && line('돌아오는 물건', 'bold'),
      ...goods(summary.comingBack),
    ],
  );
