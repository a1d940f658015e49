import type { DeviceServices } from '../services/types';
import { i18n, resources } from '.';

/** Belongs to the phone, not to a user, so that it outlasts signing out. */
const STORAGE_KEY = 'deskbell.language.v1';

/** Resolves with null when the app follows the phone's language. */
export function loadLanguagePreference({ storage }: DeviceServices): Promise<string | null> {
  return storage.getItem(STORAGE_KEY);
}

export async function saveLanguagePreference(services: DeviceServices, language: string | null) {
  const { storage } = services;
  await (language ? storage.setItem(STORAGE_KEY, language) : storage.removeItem(STORAGE_KEY));
  await applyLanguagePreference(services);
}

export async function applyLanguagePreference(services: DeviceServices) {
  const preferredLanguage =
    (await loadLanguagePreference(services)) ?? services.locale.languageCode;
  const language = preferredLanguage in resources ? preferredLanguage : 'en';
  if (language !== i18n.language) {
    await i18n.changeLanguage(language);
  }
}
