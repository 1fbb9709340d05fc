import escapeHtml from 'escape-html';

export const PAGE_PATH = '/account-deletion';

// Relative, so the page also works where a proxy serves the API under a prefix.
const SELF = PAGE_PATH.slice(1);

const STYLE = `
  body { margin: 0; background: #F5F7FA; color: #242424; font: 16px/1.6 system-ui, sans-serif; }
  header { padding: 20px; background: #233E55; color: #FFFFFF; font-size: 22px; font-weight: 700; text-align: center; }
  main { max-width: 420px; margin: 0 auto; padding: 24px 16px; word-break: keep-all; overflow-wrap: anywhere; }
  section { padding: 24px 20px; background: #FFFFFF; border: 1px solid #E5E7EB; border-radius: 16px; }
  h1 { margin: 0; font-size: 22px; }
  label { display: block; font-size: 14px; font-weight: 700; }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; font: 16px system-ui, sans-serif; }
  input { margin-top: 4px; padding: 0 12px; background: #ECF1F7; border: 1px solid #5D768B; border-radius: 12px; }
  button { margin-top: 16px; background: #233E55; color: #FFFFFF; border: 0; border-radius: 24px; font-weight: 700; }
  button.danger { background: #C21A23; }
  a { display: block; padding: 16px; color: #145DA0; text-align: center; }
  [role=alert] { margin: 8px 0 0; color: #C21A23; }
`;

const page = (words, text, formHtml = '') => `<!doctype html>
<html lang="${words.language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${words.title} · ${words.brand}</title>
<style>${STYLE}</style>
<header>${words.brand}</header>
<main>
  <section><h1>${words.title}</h1><p>${escapeHtml(text)}</p>${formHtml}</section>
  <a href="${SELF}">${words.startAgain}</a>
</main>
</html>`;

const input = (label, attributes) =>
  `<label>${label}<input required ${attributes}></label>`;

function form({ carried, field = '', error, button, danger }) {
  const hidden = Object.entries(carried).map(
    ([name, value]) =>
      `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`,
  );
  return `<form method="post" action="${SELF}">
    ${hidden.join('')}${field}
    ${error ? `<p role="alert">${error}</p>` : ''}
    <button${danger ? ' class="danger"' : ''}>${button}</button>
  </form>`;
}

export const emailPage = (words, { error }) =>
  page(
    words,
    words.intro,
    form({
      carried: { step: 'email' },
      field: input(
        words.email,
        'name="email" type="email" autocomplete="email"',
      ),
      button: words.sendCode,
      error,
    }),
  );

export const codePage = (words, { email, error }) =>
  page(
    words,
    words.codeSent(email),
    form({
      carried: { step: 'code', email },
      field: input(
        words.code,
        'name="code" inputmode="numeric" autocomplete="one-time-code"',
      ),
      button: words.next,
      error,
    }),
  );

export const accountPage = (words, { email, token, error }) =>
  page(
    words,
    words.aboutAccount(email),
    form({
      carried: { step: 'account', email, token },
      button: words.deleteAccount,
      danger: true,
      error,
    }),
  );

export const businessPage = (words, { name, token, error }) =>
  page(
    words,
    words.aboutBusiness(name),
    form({
      carried: { step: 'business', name, token },
      field: input(
        words.confirmation,
        'name="confirmation" autocomplete="off"',
      ),
      button: words.deleteBusiness,
      danger: true,
      error,
    }),
  );

export const donePage = words => page(words, words.done);
