import React, { useCallback, useMemo, useState } from 'react';

import { FieldGroupContext } from '../hooks';
import type { InputElement } from '../hooks';

/** `Node.DOCUMENT_POSITION_FOLLOWING` */
const POSITION_FOLLOWING = 4;

const comparePositions = (left: InputElement, right: InputElement) =>
  left.compareDocumentPosition(right) === POSITION_FOLLOWING ? -1 : 1;

/** Tracks the order of the inputs inside it, including those that are added later. */
export const FieldGroup: React.FC<React.PropsWithChildren> = ({ children }) => {
  const [inputs, setInputs] = useState<InputElement[]>([]);

  const registerInput = useCallback((input: InputElement) => {
    setInputs(current => [...current, input].sort(comparePositions));
    return () => setInputs(current => current.filter(other => other !== input));
  }, []);

  const group = useMemo(() => ({ inputs, registerInput }), [inputs, registerInput]);
  return <FieldGroupContext value={group}>{children}</FieldGroupContext>;
};
