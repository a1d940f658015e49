import type { Tone } from '../constants';

const IDENTITY_TONES: Tone[] = ['primary', 'accent', 'hot', 'success', 'warning', 'cold'];

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

/** The initials of the first and last word that starts with a letter; empty if there is none. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap(word => /^\p{L}/u.exec(word) ?? []);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

/** Gives a customer or a service the same tint on every screen. */
export function selectToneForId(id: string): Tone {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return IDENTITY_TONES[checksum % IDENTITY_TONES.length] ?? 'primary';
}

/** Returns the text in the first of `languages` that has one, else in any language. */
export function getLocalizedText(
  translations: Record<string, string>,
  ...languages: string[]
): string {
  return (
    languages.map(language => translations[language]).find(Boolean) ??
    Object.values(translations)[0] ??
    ''
  );
}

/** Ignores letter case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizeText = (value: string) =>
    value
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase();
  return normalizeText(text).includes(normalizeText(search.trim()));
}
