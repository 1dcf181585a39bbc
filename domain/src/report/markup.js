const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function write(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(write).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** Text of our own, such as a style sheet, that must not be escaped. */
export const trusted = (text) => new Markup(text);

/** A template tag for HTML in which every value stays text. Line breaks in the template itself are dropped. */
export const markup = (parts, ...values) =>
  new Markup(parts.map((part, index) => part.replace(/\n\s*/g, '') + write(values[index])).join(''));
