/** Prints HTML to A4 as a phone does: no margins of its own, with backgrounds. */
export async function printToPdf(html) {
  // Playwright takes long to load, and most runs never print.
  const { launchChromium } = await import('../chromium.js');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await browser.close();
  }
}
