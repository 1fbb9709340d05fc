// What people write around a table, as opposed to in it.
import { wordOf } from './cells.js';

const REMARKS = [
  /^[※*`]/,
  /^[^\d:：]+[:：]/,
  /^[-=_~. ]+$/,
  /^(발 ?주|주 ?문) ?서$/,
  /이 ?하 ?여 ?백|^[-=< ]*(끝|이상)[-=>. ]*$/,
  // A sentence with a figure in it may be one more order: '쌀 2포 추가해 주세요'.
  /^\D* \D*(니다|세요)[.!~ ]*$/,
  /^(감사합니다|수고하세요|thank(s| you))/i,
  // The time of printing, which ERP systems put under their lists.
  /^\d{4}[-/.].* \d\d?:\d\d:\d\d$/,
];

const CAPTIONS = new Set(
  `비고 메모 특이사항 요청사항 참고 참고사항 필수 담당 담당자 작성자 발주자 확인자 인수자
  결재 연락처 전화 팩스 주소 배송주소 납품장소 계좌 계좌번호 입금계좌 결제조건 공급가액
  부가세 세액 작성일 출력일 출력일시 발주일 발주일자 note notes remark remarks contact
  tel fax preparedby approvedby signature vat`.split(/\s+/),
);

/** Whether a cell that stands alone is a title, a rule, a greeting or a closing mark. */
export const isRemark = ({ text }) => REMARKS.some(remark => remark.test(text));

/** Whether a cell starts a row of a form's small print: 담당자, 입금계좌, 부가세. */
export const isCaption = ({ text }) => CAPTIONS.has(wordOf(text));
