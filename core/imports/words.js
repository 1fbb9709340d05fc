// Header words that several kinds of sheet share, as wordOf() spells them.
// Each field has groups of words, the surest group first.

export const words = text => text.trim().split(/\s+/);

/** Every stem with every ending, where '_' is no ending. */
export const joined = (stems, endings) =>
  words(stems).flatMap(stem =>
    words(endings).map(ending => stem + ending.replace('_', '')),
  );

const CLIENT = `거래처 거래선 납품처 발주처 주문처 배송처 매출처 판매처 고객 고객사 업체 발주업체
  주문업체 거래업체 업장 사업장 업소 식당 가게 매장 점포 가맹점 지점 회사 상호 거래처상호
  client customer cust store shop outlet restaurant account buyer company shipto`;

export const CLIENT_WORDS = {
  client: [
    joined(CLIENT, '명 명칭 이름 name'),
    words(CLIENT),
    joined('주문자 발주자 공급받는자 발신 발신처', '_ 명'),
  ],
  clientCode: [
    joined(CLIENT, '코드 cd code'),
    joined(CLIENT, '번호 id no number'),
  ],
};

const PRODUCT =
  '품목 상품 제품 단품 자재 식자재 식품 물품 아이템 product prod item material article goods';

export const PRODUCT_WORDS = {
  productCode: [
    [
      ...joined(PRODUCT, '코드 cd code'),
      ...words('품번 sku skuid sku코드 skucode productsku stockcode'),
    ],
    joined(`${PRODUCT} part`, '번호 id no number'),
    words('코드 코드번호 관리코드 code'),
  ],
  product: [
    [
      ...joined(PRODUCT, '명 명칭 이름 name'),
      ...words('품명 sku명 skuname 품명및규격'),
    ],
    words(PRODUCT),
    words('description itemdescription productdescription 내역 name 이름'),
  ],
  barcode: [
    words('바코드 바코드번호 상품바코드 barcode skubarcode ean gtin upc'),
  ],
  spec: [
    words('규격 규격명 규격정보 spec specification'),
    words('용량 사양 size'),
  ],
  unit: [
    [...joined('주문 발주 납품 판매 재고', '단위'), 'orderunit'],
    words('단위 unit uom'),
  ],
};

export const NOTE_WORDS = [
  words('배송메모 배송메시지 배송요청사항 요청사항 deliverynote'),
  words('비고 note notes remark remarks'),
  words('메모 적요 특이사항 memo comment comments'),
];

export const COST_WORDS = [
  ...joined('매입 입고 구매 구입 사입', '가 단가 가격 원가'),
  ...words('원가 buyprice buyingprice purchaseprice cost costprice unitcost'),
];

export const SELLING_WORDS = [
  ...joined('판매 매출 출고', '가 단가 가격'),
  ...words('판가 sellprice sellingprice sellingunitprice salesprice saleprice'),
];

export const PRICE_WORDS = words('단가 가격 price unitprice');

/** The headers of such prices with VAT in them: 판매가(VAT 포함). */
export const withVat = priceWords =>
  joined(priceWords.join(' '), 'vat포함 부가세포함');

export const YES = words('y yes o true 예 여');
export const NO = words('n no x false 아니오 아니요 부');

export const QUANTITY_WORDS = words('수량 개수 갯수 qty quantity');

export const DATE_WORDS = words('일자 날짜 월일 년월일 date');

/** Columns that most sheets have and no import needs. */
export const BOOKKEEPING_WORDS =
  words(`no 번호 순번 연번 순서 발주번호 주문번호 분류 원산지 단위 단가
  금액 공급가액 세액 부가세 합계 합계금액 unit price unitprice amount vat total`);

export const CLIENT_FIELDS = ['client', 'clientCode'];
export const PRODUCT_FIELDS = ['productCode', 'product', 'barcode'];
