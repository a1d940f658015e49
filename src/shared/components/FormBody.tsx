import React from 'react';

import { Button } from './Button';
import { ScreenFooter } from './ScreenFooter';
import { ScreenScrollView } from './ScreenScrollView';

interface FormBodyProps extends React.PropsWithChildren {
  submitLabel: string;
  isSubmitting: boolean;
  isDestructive?: boolean;
  onSubmit(): void;
}

/** A screen's scrolling fields, above its submit button. */
export const FormBody: React.FC<FormBodyProps> = ({
  submitLabel,
  isSubmitting,
  isDestructive,
  onSubmit,
  children,
}) => (
  <>
    <ScreenScrollView>{children}</ScreenScrollView>
    <ScreenFooter>
      <Button
        variant={isDestructive ? 'destructive' : 'filled'}
        label={submitLabel}
        isLoading={isSubmitting}
        onPress={onSubmit}
      />
    </ScreenFooter>
  </>
);
