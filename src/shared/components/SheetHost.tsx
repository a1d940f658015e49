import React, { createContext, useCallback, useState } from 'react';
import { Portal } from 'react-native-paper';

import { ModalBackground } from './ModalBackground';

/** Registers an open sheet, and returns a function that unregisters it. */
export const SheetHostContext = createContext<(() => () => void) | null>(null);

/** Renders the sheets that its descendants open, above `children`. */
export const SheetHost: React.FC<React.PropsWithChildren> = ({ children }) => {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <SheetHostContext value={registerOpenSheet}>
      <Portal.Host>
        <ModalBackground isCovered={openSheetCount > 0}>{children}</ModalBackground>
      </Portal.Host>
    </SheetHostContext>
  );
};
