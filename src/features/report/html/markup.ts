/** Trusted HTML. Only the `html` tag creates it, so a plain string is always escaped. */
export type Markup = { readonly source: string };

type Value = Markup | string | number | null | false | readonly Value[];

function renderValue(value: Value): string {
  if (value === null || value === false) {
    return '';
  }
  if (typeof value !== 'object') {
    return String(value).replace(
      /[&<>"']/g,
      text => `&#${text.charCodeAt(0)};`,
    );
  }
  return 'source' in value ? value.source : value.map(renderValue).join('');
}

/** A template tag that escapes strings, concatenates arrays and omits `null` and `false`. */
export function html(
  literals: TemplateStringsArray,
  ...values: Value[]
): Markup {
  const parts = literals.map(
    (literal, index) => literal + renderValue(values[index] ?? null),
  );
  return { source: parts.join('') };
}

/** A block with its own direction, so that bidirectional controls in `text` cannot reorder the values around it. */
export function renderUserText(text: string): Markup {
  return html`<div class="user-text" dir="auto">${text}</div>`;
}
