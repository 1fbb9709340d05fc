const WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];

/** Whether ten digits are a 사업자등록번호: the last one checks the other nine. */
export function isRegNo(text) {
  if (!/^\d{10}$/.test(text) || Number(text) === 0) {
    return false;
  }
  const digits = [...text].map(Number);
  const weighted = WEIGHTS.reduce(
    (sum, weight, i) => sum + weight * digits[i],
    0,
  );
  const sum = weighted + Math.floor((digits[8] * 5) / 10);
  return (10 - (sum % 10)) % 10 === digits[9];
}

/** '1168200276' as '116-82-00276', and no number as ''. */
export const formatRegNo = regNo =>
  (regNo ?? '').replace(/^(\d{3})(\d{2})(\d{5})$/, '$1-$2-$3');

/** The two middle digits tell what kind of taxpayer holds the number. */
export const isCorporation = regNo => /^\d{3}8[1-8]/.test(regNo);
