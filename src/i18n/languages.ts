export const LANGUAGES = ['en', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among `languageTags`, or English. */
export function selectLanguage(languageTags: string[]): Language {
  const [language = 'en'] = languageTags.flatMap((tag) =>
    LANGUAGES.filter((candidate) => tag.split('-')[0] === candidate),
  );
  return language;
}
