/** HTML that `html` produced, and that is therefore inserted without escaping. */
export type Markup = { readonly source: string };

type Interpolation = Markup | Markup[] | string | number | false | null;

function renderInterpolation(value: Interpolation): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(renderInterpolation).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: literals.map((literal, index) => literal + renderInterpolation(values[index] ?? null)).join('') };
}
