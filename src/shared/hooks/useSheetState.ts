import { useState } from 'react';

/**
 * The state of a sheet that edits `subject`. The subject outlasts the closing animation, and `key`
 * changes with each opening, so that a sheet keyed by it starts with a fresh form.
 */
export function useSheetState<Subject = undefined>() {
  const [state, setState] = useState<{ subject?: Subject; key: number; isVisible: boolean }>({
    key: 0,
    isVisible: false,
  });
  return {
    subject: state.subject,
    key: state.key,
    openSheet: (subject?: Subject) =>
      setState(({ key }) => ({ subject, key: key + 1, isVisible: true })),
    sheetProps: {
      isVisible: state.isVisible,
      onClose: () => setState(current => ({ ...current, isVisible: false })),
    },
  };
}

export type SheetProps = ReturnType<typeof useSheetState>['sheetProps'];
