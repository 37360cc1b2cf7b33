/** Markup that is safe to send. Anything else put into `html` is shown as text. */
export class Html {
  constructor(readonly markup: string) {}
}

type Content = Html | string | number | false | undefined | Content[];

function render(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(render).join('');
  if (content === false || content === undefined) return '';
  return String(content).replace(
    /[&<>"']/g,
    sign => `&#${sign.charCodeAt(0)};`,
  );
}

export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(String.raw({raw: parts}, ...values.map(render)));
}
