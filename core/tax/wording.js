// The words that the printed form and Hometax's sheet share.
import { cutTo, widthOf } from '../paper/columns.js';

export const FORM_NAMES = { taxable: '세금계산서', exempt: '계산서' };

/** What one part of an invoice is called, such as 계산서 or 수정세금계산서. */
export const formTitle = ({ amendReason }, { taxType }) =>
  (amendReason ? '수정' : '') + FORM_NAMES[taxType];

const MAX_ITEM_BYTES = 100;

/** An item's name. One that stands for several ends in "외 5건". */
export function itemName({ name, others }) {
  const ending = others ? ` 외 ${others}건` : '';
  return cutTo(name, MAX_ITEM_BYTES - widthOf(ending)) + ending;
}

const REASONS = { return: '환입', void: '계약의 해제', cancel: '발급 취소' };

/** The 비고 of an amendment: why it was issued, and which invoice it amends. */
export function remarkOf({ amendReason, amended }) {
  if (!amendReason) {
    return '';
  }
  const reason = `수정 사유: ${REASONS[amendReason]}`;
  return amended ? `${reason}, 당초 작성일자 ${amended.date}` : reason;
}
