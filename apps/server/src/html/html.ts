import escapeHtml from 'escape-html';

/** Markup that is inserted without escaping. Construct it directly only from constants. */
export class Html {
  constructor(readonly markup: string) {}
}

type Interpolation = Html | string | number | false | null | undefined | Interpolation[];

function renderValue(value: Interpolation): string {
  if (value instanceof Html)
    return value.markup;
  if (Array.isArray(value))
    return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined)
    return '';
  return escapeHtml(String(value));
}

/** Template tag that escapes interpolated values for element content and quoted attributes. It does not validate URL schemes. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderValue)));
}
