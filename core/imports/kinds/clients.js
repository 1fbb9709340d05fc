import { clientFields } from '../../catalog/clients.js';
import { Problem } from '../../Problem.js';
import { keyOf, plain } from '../../sheets/cells.js';
import { readNumber } from '../../sheets/numbers.js';
import { CLIENT_FIELDS, CLIENT_WORDS, NOTE_WORDS, words } from '../words.js';
import { defineKind } from './defineKind.js';
import { existingRecord, hasCodeAndName } from './existing.js';
import {
  asCode,
  onlyFieldsOf,
  optionalChoice,
  optionalText,
  optionalWon,
  requiredText,
  withoutBlanks,
} from './values.js';

const rules = clientFields.shape;

const PLAIN_FIELDS = words(
  'representative businessType businessItem contact email note',
);

const TYPES = {
  customer: words(
    '매출 매출처 매출거래처 판매 판매처 고객 납품처 customer client',
  ),
  supplier: words(
    '매입 매입처 매입거래처 구매 구매처 공급처 공급사 공급업체 supplier vendor',
  ),
  both: words(`매입매출 매출매입 매입매출처 매출매입처 매출처매입처 공통 겸용 동시 둘다
    모두 전체 both`),
};

/** Excel takes 01012345678 for a number and drops its zero. 1588-1234 never had one. */
const asPhone = text =>
  asCode(text).replace(/^(1\d{8,9}|[2-7]\d{7,10})$/, '0$1');

// Programs that insist on a number are given 000-00-00000.
const asRegNo = text => asCode(plain(text)).replace(/^[0 -]+$/, '');

function daysIn(cell) {
  const { number, unit } = readNumber({
    ...cell,
    text: cell.text.replace(/ ?이내$/, ''),
  });
  if (!/^(일|days?)?$/.test(unit)) {
    throw new Problem('imports.notANumber');
  }
  return number;
}

const termsOf = line =>
  line.readOptional(
    'termsDays',
    { type: 'count', rule: rules.termsDays },
    daysIn,
  );

// 주소2 is the floor in some lists and a second address in others.
const hasFloor = line =>
  line.has('addressDetail') &&
  !/[시군구] .*[로길동리] ?\d/.test(line.cells.addressDetail.text);

/** The driver needs the floor too, which many lists keep in a column of its own. */
const addressOf = line =>
  optionalText(line, 'address', rules.address, address =>
    hasFloor(line) ? `${address}, ${line.cells.addressDetail.text}` : address,
  );

/** A client has one phone, the mobile that a driver rings. Another goes into its note. */
function withSecondPhone(client, phone) {
  const isKept =
    !phone || phone === client.phone || client.note?.includes(phone);
  const note = [client.note, phone].filter(Boolean).join(' · ');
  return isKept || !rules.note.safeParse(note).success
    ? client
    : { ...client, note };
}

function readLine(line) {
  const { clients: finder } = line.sheet;
  const mobile = optionalText(line, 'mobile', rules.phone, asPhone);
  const landline = optionalText(line, 'phone', rules.phone, asPhone);
  const given = withoutBlanks({
    code: optionalText(line, 'clientCode', rules.code, asCode),
    name: line.has('client')
      ? requiredText(line, 'client', rules.name)
      : undefined,
    type: optionalChoice(line, 'type', TYPES),
    regNo: optionalText(line, 'regNo', rules.regNo, asRegNo),
    phone: mobile ?? landline,
    ...Object.fromEntries(
      PLAIN_FIELDS.map(field => [
        field,
        optionalText(line, field, rules[field]),
      ]),
    ),
    address: addressOf(line),
    creditLimit:
      optionalWon(line, 'creditLimit', rules.creditLimit) || undefined,
    termsDays: termsOf(line),
  });
  const isOtherFirm = ({ regNo }) =>
    regNo && given.regNo && regNo !== given.regNo;
  const existing = existingRecord(line, finder, {
    type: 'client',
    code: given.code,
    namesakes: () =>
      finder
        .lookUp('name', keyOf(given.name ?? ''))
        .filter(client => !isOtherFirm(client)),
  });
  const name =
    given.name ?? existing?.name ?? requiredText(line, 'client', rules.name);
  line.claim(
    given.code ? 'clientCode' : 'client',
    existing?.id ?? keyOf(given.code ?? name + (given.regNo ?? '')),
  );
  const code = existing?.code ?? given.code;
  const client = { type: 'customer', ...existing, ...given, code, name };
  return withSecondPhone(client, landline);
}

export const clients = defineKind({
  fields: {
    client: [
      ...CLIENT_WORDS.client,
      words('name 이름 매입처 매입처명 공급처 supplier'),
    ],
    clientCode: [...CLIENT_WORDS.clientCode, words('코드 code')],
    type: [
      words('거래처구분 거래구분 거래처유형 거래유형 clienttype'),
      words('구분 유형 type'),
    ],
    regNo: [
      words(`사업자등록번호 사업자번호 등록번호 regno registrationno registrationnumber
        businessnumber businessregistrationnumber`),
    ],
    representative: [
      words('대표 대표자 대표자명 대표자성명 representative ceo'),
    ],
    phone: [
      words('전화 전화번호 대표전화 phone phonenumber tel telephone'),
      words('연락처'),
    ],
    mobile: [
      words('휴대폰 휴대폰번호 휴대전화 핸드폰 핸드폰번호 모바일 mobile hp'),
    ],
    address: [
      words('배송주소 배송지 배송지주소 납품주소 납품장소 deliveryaddress'),
      words('도로명주소'),
      words('주소 주소1 사업장주소 소재지 사업장소재지 address'),
    ],
    addressDetail: [words('상세주소 나머지주소 addressdetail'), ['주소2']],
    contact: [words('담당 담당자 담당자명 contact contactperson contactname')],
    email: [words('이메일 메일 이메일주소 전자우편 email emailaddress')],
    businessType: [words('업태 businesstype')],
    businessItem: [words('종목 업종 businessitem')],
    creditLimit: [words('여신한도 외상한도 신용한도 한도 creditlimit')],
    termsDays: [
      words('결제기한 결제조건 여신기간 paymentterms terms termsdays'),
    ],
    note: NOTE_WORDS,
  },
  needs: [CLIENT_FIELDS],
  subject: CLIENT_FIELDS,
  optional: ['note'],
  addsNames: true,
  isName: hasCodeAndName('client'),
  readLine,
  recordsOf: (values, { newId }) =>
    values.map(value =>
      onlyFieldsOf(rules, { ...value, id: value.id ?? newId() }),
    ),
});
