import type { CreateCustomerRequest, Customer } from '../../src/core/api/generated';
import type { SampleTeam } from './team';

const CUSTOMERS: (CreateCustomerRequest & { note?: string })[] = [
  {
    name: 'Amira Haddad',
    tags: ['Regular', 'Facials'],
    note: 'Sensitive skin. Use fragrance-free products.',
  },
  {
    name: 'Ana Petrov',
    phone: '+43 660 5550171',
    tags: ['Regular', 'Colour'],
    note: 'Colour: 7.1 with 6% developer, 35 minutes.',
  },
  { name: 'Anton Maier', phone: '+43 660 5550172', language: 'de', leadScore: 'cold' },
  { name: 'Ben Adler', phone: '+43 660 5550173', tags: ['Regular'] },
  {
    name: 'Bianca Conti',
    phone: '+43 660 5550174',
    language: 'it',
    leadScore: 'hot',
    tags: ['Colour'],
  },
  {
    name: 'Clara Vogel',
    phone: '+43 660 5550175',
    email: 'clara@vogel.example',
    tags: ['Corporate'],
  },
  { name: 'Hanna Roth', tags: ['Bridal'] },
  { name: 'Luis Ott', phone: '+43 660 5550176' },
];

export async function findCustomer(
  { lena }: SampleTeam,
  name: string,
): Promise<Customer | undefined> {
  return (await lena.api.listItems<Customer>(`/customers?search=${encodeURIComponent(name)}`))[0];
}

/** Completes the customers who wrote in, and adds some who never did. */
export async function seedCustomers(team: SampleTeam): Promise<void> {
  const { api } = team.aylin;
  for (const { note, ...fields } of CUSTOMERS) {
    const existingCustomer = await findCustomer(team, fields.name);
    const { id } = await (existingCustomer
      ? api.patch<Customer>(`/customers/${existingCustomer.id}`, fields)
      : api.post<Customer>('/customers', fields));
    if (note) {
      await api.post(`/customers/${id}/notes`, { text: note });
    }
  }
}
