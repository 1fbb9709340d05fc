import { centered, line, pair, slipOf } from './slip.js';

/** The line that the user is asked to find on the test page. */
export const KOREAN_SAMPLE = '달구지 한글 인쇄 확인';

/** A page that shows a wrong font, a wrong width or a lack of image printing. */
export const testSlip = columns =>
  slipOf(
    [centered('Dalguji', 'large'), centered(KOREAN_SAMPLE, 'bold')],
    [pair('|<', `${columns} >|`), pair('합계', '1,234,500원', 'tall')],
    [line('그림 인쇄: 똠얌꿍 Café')],
  );
