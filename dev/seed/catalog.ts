import type { CreateCatalogItemRequest } from '../../src/core/api/generated';
import type { SampleTeam } from './team';

const CATALOG_ITEMS: CreateCatalogItemRequest[] = [
  { name: { en: 'Haircut', es: 'Corte de pelo', de: 'Haarschnitt' }, price: '30', durationMin: 30 },
  { name: { en: 'Blow-dry' }, price: '25', durationMin: 30 },
  { name: { en: 'Beard trim' }, price: '18', durationMin: 20 },
  { name: { en: 'Colour', es: 'Tinte' }, price: '80', durationMin: 90 },
  {
    name: { en: 'Balayage' },
    description: { en: 'Hand-painted highlights, gloss included.' },
    price: '140',
    durationMin: 150,
  },
  { name: { en: 'Gel manicure', es: 'Manicura en gel' }, price: '38', durationMin: 60 },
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
    price: '48',
    durationMin: 60,
  },
  {
    kind: 'package',
    name: { en: 'Bridal package' },
    description: { en: 'A trial, then hair, nails and a facial for the day.' },
    price: '420',
    durationMin: 240,
  },
];

export async function seedCatalog({ lena }: SampleTeam): Promise<void> {
  for (const item of CATALOG_ITEMS) {
    await lena.api.post('/catalog-items', item);
  }
}
