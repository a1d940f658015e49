import type { SampleTeam } from './team';

const SAMPLE_QUICK_REPLIES = {
  address: {
    en: 'We’re at Lindenhof 12, 1070 Vienna.',
    es: 'Estamos en Lindenhof 12, 1070 Viena.',
  },
  deposit: {
    en: 'A €20 deposit holds your time.',
    es: 'Con una señal de 20 € te guardamos la hora.',
  },
  hours: {
    en: 'Mon–Fri 9–18, Saturday 9–15.',
    es: 'De lunes a viernes de 9 a 18, sábados de 9 a 15.',
  },
  thanks: { en: 'Thank you, {name}! See you soon.', es: '¡Gracias, {name}! Hasta pronto.' },
};

export async function seedQuickReplies(team: SampleTeam): Promise<void> {
  for (const [shortcut, text] of Object.entries(SAMPLE_QUICK_REPLIES)) {
    await team.lena.api.post('/quick-replies', { shortcut, text });
  }
  await team.lena.api.post('/locations', {
    name: 'Studio Lumen',
    address: 'Lindenhof 12, 1070 Vienna',
    mapLink: '48.2016, 16.3487',
  });
}
