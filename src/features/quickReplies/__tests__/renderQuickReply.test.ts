import { renderQuickReply } from '../services/renderQuickReply';

const reply = { text: { de: 'Danke, {name}!', en: 'Thanks, {name}!', es: '¡Gracias, {name}!' } };

it('uses the language and the first name of the customer', () => {
  expect(renderQuickReply(reply, { name: 'Carmen Ruiz', language: 'es' }, 'en')).toBe(
    '¡Gracias, Carmen!',
  );
});

it('falls back to the default language', () => {
  expect(renderQuickReply(reply, { name: 'Elif Kaya', language: 'tr' }, 'en')).toBe(
    'Thanks, Elif!',
  );
});

it('omits a name that is a phone number', () => {
  expect(renderQuickReply(reply, { name: '+43 660 5550142', language: 'en' }, 'en')).toBe(
    'Thanks!',
  );
});
