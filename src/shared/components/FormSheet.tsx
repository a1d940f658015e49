import React from 'react';

import { useSheetDiscardGuard } from '../hooks';
import type { SheetProps } from '../hooks';
import { BottomSheet } from './BottomSheet';
import { SheetScrollView } from './SheetScrollView';

interface SheetFormBodyProps extends React.PropsWithChildren {
  isDirty: boolean;
  footer: React.ReactNode;
}

interface FormSheetProps extends SheetProps, SheetFormBodyProps {
  title: string;
  subtitle?: string;
}

const SheetFormBody: React.FC<SheetFormBodyProps> = ({ isDirty, footer, children }) => {
  useSheetDiscardGuard(isDirty);
  return (
    <>
      <SheetScrollView>{children}</SheetScrollView>
      {footer}
    </>
  );
};

/** A sheet with scrolling fields above a fixed action. It asks before discarding changes. */
export const FormSheet: React.FC<FormSheetProps> = ({
  isDirty,
  footer,
  children,
  ...sheetProps
}) => (
  <BottomSheet {...sheetProps}>
    <SheetFormBody isDirty={isDirty} footer={footer}>
      {children}
    </SheetFormBody>
  </BottomSheet>
);
