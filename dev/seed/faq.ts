import type { SampleTeam } from './team';

const FAQ_ENTRIES = [
  {
    question: 'Do you have parking?',
    answer: {
      en: 'Yes, there are four free spaces in the courtyard.',
      es: 'Sí, hay cuatro plazas gratuitas en el patio.',
    },
  },
  { question: 'Can I pay by card?', answer: { en: 'Yes, we take all major cards and cash.' } },
  {
    question: 'Do you take walk-ins?',
    answer: { en: 'When a chair is free. Booking ahead is safer.' },
  },
];

export async function seedFaq({ lena }: SampleTeam): Promise<void> {
  for (const entry of FAQ_ENTRIES) {
    await lena.api.post('/faq-entries', entry);
  }
}
