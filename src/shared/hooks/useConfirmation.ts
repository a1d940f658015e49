import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that opens a dialog and resolves with whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}
