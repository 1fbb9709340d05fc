import { DOTS_PER_COLUMN } from '@dalguji/core/paper/encodeSlip.js';
import { css, html } from '@dalguji/core/paper/html.js';
import { readPng } from '@dalguji/core/paper/readPng.js';
import { GAP_COLUMNS } from '@dalguji/core/paper/textRows.js';

const STYLES = css`
  p {
    display: flex;
    flex-wrap: wrap;
    justify-content: end;
    margin: 0;
    font: 700 22px/1.35 sans-serif;
  }
  .plain {
    font-weight: 400;
  }
  .large {
    font-size: 36px;
  }
  .text {
    flex-grow: 1;
    overflow-wrap: anywhere;
  }
  .centered {
    text-align: center;
  }
  .figures {
    display: flex;
    text-align: right;
  }
  .figures span {
    margin-left: ${GAP_COLUMNS * DOTS_PER_COLUMN}px;
  }
`;

const figureHtml = (figure, columns) =>
  html`<span style="min-width: ${columns * DOTS_PER_COLUMN}px"
    >${figure}</span
  >`;

const blockHtml = ({ text, figures, widths, centered, style }) =>
  html`<p class="${style}">
    <span class="text ${centered && 'centered'}">${text}</span>
    <span class="figures">
      ${figures.map((figure, i) => figureHtml(figure, widths[i]))}
    </span>
  </p>`;

async function openPage() {
  const { launchChromium } = await import('../chromium.js');
  return (await launchChromium()).newPage();
}

/** Draws a slip's lines where there is no phone. Chromium starts on first use. */
export function createChromiumEasel() {
  let page;
  return {
    async draw(blocks, dots) {
      page ??= await openPage();
      const sheet = html`<style>
          ${STYLES}
        </style>
        <main style="width: ${dots}px">${blocks.map(blockHtml)}</main>`;
      await page.setContent(String(sheet));
      return readPng(await page.locator('main').screenshot());
    },
    close: () => page?.context().browser().close(),
  };
}
