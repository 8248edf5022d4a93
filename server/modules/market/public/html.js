class Markup {
  constructor(text) {
    this.text = text;
  }
}

/** Text that is already markup, and holds nothing of a user's. */
export const trusted = (text) => new Markup(text);

function render(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(render).join('');
  return String(value || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template whose values are escaped, unless they came from one. Indentation is dropped, and so are falsy values. */
export const markup = (parts, ...values) =>
  trusted(parts.map((part, index) => part.replace(/\n\s*/g, '') + render(values[index])).join(''));
