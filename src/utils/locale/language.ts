export const LANGUAGES = ['en', 'ro'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first of the device's preferred languages ("ro-RO", "hu") that Zidar speaks, or English. */
export function preferredLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.toLowerCase().split('-')[0]),
  );
  return spoken[0] ?? 'en';
}
