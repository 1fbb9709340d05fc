import { html } from '@dalguji/core/paper/html.js';
import { readPng } from '@dalguji/core/paper/readPng.js';

const blockHtml = ({ text, figures, widths, centered, style }) =>
  html`<div
    style="display: flex; gap: 12px; align-items: end; font: ${style === 'plain' ? 400 : 700} ${style === 'large' ? 44 : 22}px/1.35 sans-serif"
  >
    <div
      style="flex: 1; text-align: ${centered ? 'center' : 'left'}; overflow-wrap: anywhere"
    >
      ${text}
    </div>
    ${figures.map((figure, i) => html`<div style="min-width: ${widths[i] * 12}px; text-align: right">${figure}</div>`)}
  </div>`;

/** Draws a slip's lines where there is no phone to capture a view. */
export async function drawInChromium(blocks, dots) {
  const { launchChromium } = await import('../chromium.js');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await page.setContent(
      String(
        html`<main style="width: ${dots}px">${blocks.map(blockHtml)}</main>`,
      ),
    );
    return readPng(await page.locator('main').screenshot());
  } finally {
    await browser.close();
  }
}
