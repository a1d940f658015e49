import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@core/services/ServicesContext';
import type { Plan } from '@core/services/vendorTypes';

/** Loads the plans from the phone's store. */
export function usePlans() {
  const { billing } = useServices();
  const [plans, setPlans] = useState<Plan[]>([]);
  const [isLoading, setIsLoading] = useState(true);

  const loadPlans = useCallback(async () => {
    setIsLoading(true);
    await billing.getPlans().then(setPlans, error => console.warn('Cannot load the plans', error));
    setIsLoading(false);
  }, [billing]);

  useEffect(() => {
    loadPlans();
  }, [loadPlans]);

  return { plans, isLoading, loadPlans };
}
