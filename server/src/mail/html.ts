import escapeHtml from 'escape-html';

/** Markup that `html` built, and therefore inserts without escaping. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = string | number | Html | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return value instanceof Html ? value.markup : escapeHtml(String(value));
}

/** Template tag that escapes every interpolated string. */
export function html(
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  const parts = strings.map(part => part.replace(/\n\s*/g, '\n'));
  return new Html(String.raw({raw: parts}, ...values.map(serializeValue)));
}
