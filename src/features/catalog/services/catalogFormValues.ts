import type { CatalogItem, CreateCatalogItemRequest } from '@core/api';
import { getLocalizedText, parseAmount } from '@shared/utils';

export type CatalogFormValues = ReturnType<typeof buildCatalogFormValues>;

/** `name` and `description` are in the default language, and `translations` has the others. */
export function buildCatalogFormValues(item: CatalogItem | undefined, defaultLang: string) {
  const { name = {}, description = {} } = item ?? {};
  return {
    kind: item?.kind ?? 'service',
    name: getLocalizedText(name, defaultLang),
    description: description[defaultLang] ?? '',
    translations: Object.keys({ ...name, ...description })
      .filter(language => language !== defaultLang)
      .map(language => ({
        language,
        name: name[language] ?? '',
        description: description[language] ?? '',
      })),
    otherNames: item?.otherNames.join(', ') ?? '',
    price: item?.price ?? '',
    isFromPrice: item?.isFromPrice ?? false,
    deposit: item?.deposit ?? '',
    durationMin: String(item?.durationMin ?? ''),
    contents: item?.contents ?? [],
    active: item?.active ?? true,
  };
}

export function buildCatalogRequest(
  { translations, ...values }: CatalogFormValues,
  defaultLang: string,
): CreateCatalogItemRequest {
  const collectTexts = (field: 'name' | 'description') =>
    Object.fromEntries(
      [{ ...values, language: defaultLang }, ...translations].map(entry => [
        entry.language,
        entry[field],
      ]),
    );
  const deposit = parseAmount(values.deposit);
  return {
    ...values,
    name: collectTexts('name'),
    description: collectTexts('description'),
    otherNames: values.otherNames.split(/[,،;\n]/),
    price: parseAmount(values.price) ?? values.price,
    deposit: Number(deposit) > 0 ? deposit : null,
    durationMin: values.durationMin.trim() ? Number(values.durationMin) : null,
    contents: values.kind === 'package' ? values.contents : [],
  };
}
