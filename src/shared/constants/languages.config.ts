/** The languages for customer-facing text, each with its own name. */
export const CUSTOMER_LANGUAGES: Readonly<Record<string, string>> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  tr: 'Türkçe',
  ar: 'العربية',
  ru: 'Русский',
  nl: 'Nederlands',
  id: 'Bahasa Indonesia',
  hi: 'हिन्दी',
};

export const CUSTOMER_LANGUAGE_OPTIONS = Object.entries(CUSTOMER_LANGUAGES).map(
  ([value, label]) => ({ value, label }),
);
