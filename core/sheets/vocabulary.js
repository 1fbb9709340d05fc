import { plain, wordOf } from './cells.js';

const BRACKETS = /[([]([^)\]]*)[)\]]/;

const NUMBERING = /^([①-⑳]|\d\d?[.)] ?(?=\D))/;

// A web form's column is its question: '상호명을 입력해 주세요'.
const REQUEST = /[을를]? (입력|선택|작성|기재|적어)[해하]? ?주?세요\W*$/;

// Most cells are asked about, and a digit outside brackets rules most of them out.
const HAS_FIGURE = /\d(?![^([]*[)\]])/;

// A remark that makes a column something else: 수량(최소), 단가(VAT 포함).
const CHANGES_MEANING = /최소|최대|포함|천원|만원|\b(min|max|incl)/;

// 수량/BOX is how many a box holds, not how many are wanted.
const PER_BOX = /\/ ?(박스|box|case|ctn)/;

/**
 * A header's spellings, the fullest first: '일자(납품)' is also '납품일자' and
 * '일자', and '수량 / Qty' is also '수량' and 'qty'.
 */
function spellingsOf(text) {
  const label = plain(text.replace(NUMBERING, '').replace(REQUEST, ''));
  const [, remark = ''] = BRACKETS.exec(label) ?? [];
  const main = label.replace(BRACKETS, '');
  const withRemark = [main + remark, remark + main].map(wordOf);
  if (CHANGES_MEANING.test(remark) || PER_BOX.test(main)) {
    return withRemark;
  }
  const word = wordOf(main);
  return [
    ...withRemark,
    word,
    wordOf(main.split(/\/| or |또는/)[0]),
    word.replace(/[a-z]/g, ''),
    /[a-z] [a-z]/.test(main) ? word.replace(/[가-힣]/g, '') : '',
  ];
}

/**
 * Tells what header words mean. `fields` gives each field's words in groups,
 * the surest group first; `lookAlikes` are words that mean none of them.
 * The result turns a cell's text into {field, rank}, where a look-alike has
 * no field, or into undefined.
 */
export function createVocabulary(fields, lookAlikes = []) {
  const meanings = new Map(lookAlikes.map(word => [word, { field: null }]));
  for (const [field, groups] of Object.entries(fields)) {
    groups.forEach((words, rank) =>
      words.forEach(word => meanings.set(word, { field, rank })),
    );
  }
  return text =>
    HAS_FIGURE.test(text.replace(NUMBERING, ''))
      ? meanings.get(text)
      : meanings.get(spellingsOf(text).find(word => meanings.has(word)));
}
