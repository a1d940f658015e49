import { useServices } from '@core/services/ServicesContext';

/** A store price has the currency of the store account, not that of the workspace. */
export function usePriceFormatter() {
  const { locale } = useServices();
  return (price: number, currency: string) =>
    price.toLocaleString(locale.languageTag, {
      style: 'currency',
      currency,
      ...(Number.isInteger(price) && { minimumFractionDigits: 0, maximumFractionDigits: 0 }),
    });
}
