import escape from 'lodash/escape';

/** Markup that is already safe. Anything else put into `html` is escaped. */
export interface Markup {
  markup: string;
}

type Content = Markup | string | number | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (typeof content !== 'object') return escape(String(content));
  return 'markup' in content ? content.markup : content.map(render).join('');
}

export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return { markup: literals.map((literal, index) => literal + render(values[index])).join('') };
}
