import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import type { Customer, PaymentLink, Quote } from '../../src/core/api/generated';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const DOCUMENTS = [
  {
    language: 'en',
    currency: 'EUR',
    name: 'Amira Haddad',
    label: 'Signature facial 💆 *deluxe* #1',
    lineCount: 28,
  },
  { language: 'ar', currency: 'EUR', name: 'أميرة حداد', label: 'جلسة تنظيف البشرة', lineCount: 2 },
  {
    language: 'hi',
    currency: 'INR',
    name: 'प्रिया शर्मा',
    label: 'फ़ेशियल और त्वचा की देखभाल',
    lineCount: 2,
  },
  { language: 'pt', currency: 'BRL', name: 'João Araújo', label: 'Limpeza de pele', lineCount: 1 },
];

for (const { language, currency, name, label, lineCount } of DOCUMENTS) {
  test(`quote and payment pages in ${language}`, async ({ page, request, owner: { api } }) => {
    await api.patch('/workspace', { currency, address: 'Lindenhof 12, 1070 Vienna' });
    await request.post(`${api.baseUrl}/business-logo`, {
      headers: { Authorization: `Bearer ${api.token}` },
      multipart: {
        file: createReadStream('android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png'),
      },
    });
    const account =
      currency === 'BRL'
        ? { pixKey: 'pix@studiolumen.example', pixCity: 'Curitiba' }
        : { accountHolder: 'Studio Lumen', iban: 'AT611904300234573201' };
    await api.sendRequest('PUT', '/payment-methods', {
      ...account,
      paymentUrl: 'https://pay.studiolumen.example',
    });
    const { id: customerId } = await api.post<Customer>('/customers', { name, language });
    const lines = Array(lineCount).fill({ label, qty: 2, unitPrice: '50' });
    const quote = await api.post<Quote>('/quotes', {
      customerId,
      lines,
      discountPct: '10',
      taxPct: '20',
      status: 'sent',
    });
    const link = await api.post<PaymentLink>('/payment-links', { customerId, quoteId: quote.id });

    await page.goto(link.url);
    await captureScreen(page, `page-payment-${language}`, { hasLargeText: false });
    await page.goto(quote.url);
    await captureScreen(page, `page-quote-${language}`, { hasLargeText: false });
    await writeFile(
      `build/screenshots/quote-${language}.pdf`,
      await (await request.get(`${quote.url}/pdf`)).body(),
    );
    await page.locator('button[value=true]').click();
    await captureScreen(page, `page-quote-accepted-${language}`, { hasLargeText: false });
  });
}
