import type { PropsWithChildren } from 'react';
import { useFormState } from 'react-hook-form';

interface Props extends PropsWithChildren {
  /** The names of the fields in `children`. */
  names: readonly string[];
  isShown: boolean;
}

/** An error blocks the save, so a field that has one is shown even if `isShown` is false. */
export function ConditionalFields({ names, isShown, children }: Props) {
  const { errors } = useFormState();
  return isShown || names.some((name) => errors[name]) ? children : null;
}
