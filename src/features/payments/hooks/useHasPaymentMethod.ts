import { useGetPaymentMethodsQuery } from '@core/api';

/** Undefined until the methods have loaded. */
export function useHasPaymentMethod(): boolean | undefined {
  const { data: methods } = useGetPaymentMethodsQuery();
  return methods && Boolean(methods.paymentUrl || methods.iban || methods.pixKey);
}
