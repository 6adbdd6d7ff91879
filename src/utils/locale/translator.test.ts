import { en } from './en';
import { i18nextFor, translatorFor } from './translator';

const flat = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flat(text, `${prefix}${key}.`),
  );

test.each(['en', 'ro'])('in %s, every text and plural form is what i18next gives', (language) => {
  const [t, i18next] = [translatorFor(language), i18nextFor(language)];
  for (const [form, text] of flat(en)) {
    const key = form.replace(/_(one|other)$/, '');
    const values = Object.fromEntries(
      [...text.matchAll(/{{(\w+)(, n)?}}/g)].map(([, name, isNumber]) => [
        name,
        isNumber ? '1250.5' : '<b> $& {{count}} $t(common.save)',
      ]),
    );
    for (const count of key === form ? [values.count] : [0, 1, 2, 19, 20, 101, 1002, 1, 120]) {
      expect(t(key, { ...values, count })).toBe(i18next.t(key, { ...values, count }));
    }
  }
});
