import { createContext, useContext, useEffect, useRef } from 'react';
import type React from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export type InputElement = React.ComponentRef<typeof TextInput>;

interface FieldGroupState {
  /** In the order in which they appear on the screen. */
  inputs: InputElement[];
  /** Returns a function that unregisters `input`. */
  registerInput(input: InputElement): () => void;
}

export const FieldGroupContext = createContext<FieldGroupState | null>(null);

/**
 * Adds an input to the enclosing `FieldGroup`. Its return key focuses the next input, or closes the
 * keyboard after the last one. iOS shows that key in a toolbar above a number pad.
 */
export function useFieldGroup() {
  const { inputs = [], registerInput } = useContext(FieldGroupContext) ?? {};
  const inputRef = useRef<InputElement>(null);

  useEffect(
    () => (inputRef.current ? registerInput?.(inputRef.current) : undefined),
    [registerInput],
  );

  const nextInput = inputRef.current && inputs[inputs.indexOf(inputRef.current) + 1];
  const returnKeyProps: TextInputProps = nextInput
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => nextInput.focus() }
    : { returnKeyType: 'done' };
  return { inputRef, returnKeyProps };
}
