import { generatePDF } from 'react-native-html-to-pdf';
import { moveToCache } from './cache.js';

// The library's own defaults are US Letter and, on iOS, a cream page with padding.
// The pages' CSS asks for their backgrounds: `shouldPrintBackgrounds` would touch
// iOS's web view from outside the main thread.
const PLAIN_A4 = { width: 595, height: 842, padding: 0, bgColor: '#FFFFFF' };

export const pdf = {
  async fromHtml({ html, name }) {
    // Named afterwards, because Android adds random digits to a name it is given.
    const { filePath } = await generatePDF({ ...PLAIN_A4, html });
    return moveToCache(filePath, `${name}.pdf`);
  },
};
