import type { CatalogItem, CreateCatalogItemRequest } from '../../src/core/api/generated';
import type { SampleTeam } from './team';

const CATALOG_ITEMS: (CreateCatalogItemRequest & { includedNames?: string[] })[] = [
  { name: { en: 'Haircut', es: 'Corte de pelo', de: 'Haarschnitt' }, price: '30', durationMin: 30 },
  { name: { en: 'Blow-dry' }, otherNames: ['blowout'], price: '25', durationMin: 30 },
  { name: { en: 'Beard trim' }, price: '18', durationMin: 20 },
  {
    name: { en: 'Colour', es: 'Tinte' },
    otherNames: ['dye', 'tint'],
    price: '80',
    isFromPrice: true,
    durationMin: 90,
  },
  {
    name: { en: 'Balayage' },
    description: { en: 'Hand-painted highlights, gloss included.' },
    price: '140',
    deposit: '20',
    durationMin: 150,
  },
  {
    name: { en: 'Gel manicure', es: 'Manicura en gel' },
    otherNames: ['shellac', 'gel nails'],
    price: '38',
    durationMin: 60,
  },
  {
    name: { en: 'Signature facial' },
    description: { en: 'Cleanse, peel, mask and massage.' },
    price: '50',
    durationMin: 60,
  },
  { name: { en: 'Brow shaping' }, price: '22', durationMin: 30 },
  {
    kind: 'package',
    name: { en: 'Fresh look package' },
    description: { en: 'A haircut with a blow-dry.' },
    includedNames: ['Haircut', 'Blow-dry'],
    price: '48',
    durationMin: 60,
  },
  {
    kind: 'package',
    name: { en: 'Bridal package' },
    description: { en: 'A trial, then hair, nails and a facial for the day.' },
    includedNames: ['Blow-dry', 'Gel manicure', 'Signature facial'],
    price: '420',
    deposit: '100',
    durationMin: 240,
  },
];

export async function seedCatalog({ lena }: SampleTeam): Promise<void> {
  const items: CatalogItem[] = [];
  for (const { includedNames = [], ...fields } of CATALOG_ITEMS) {
    const contents = includedNames.map(name => ({
      itemId: items.find(item => item.name.en === name)?.id,
      qty: 1,
    }));
    items.push(await lena.api.post<CatalogItem>('/catalog-items', { ...fields, contents }));
  }
}
