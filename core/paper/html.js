const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function render(value) {
  if (value instanceof Markup) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return value.map(render).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return String(value).replace(/[&<>"']/g, character => ENTITIES[character]);
}

/** A template tag that escapes every value but its own results and lists of them. */
export const html = (strings, ...values) =>
  new Markup(strings.map((text, i) => text + render(values[i])).join(''));

/** The same tag for a style sheet, so that formatters know the language. */
export const css = html;
