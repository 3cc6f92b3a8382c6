/** Markup that `html` inserts without escaping. Build one by hand only from a constant or a library's output. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

/** A template tag that escapes each interpolated string, joins arrays and omits false, null and undefined. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + renderValue(values[index])).join('') };
}

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
