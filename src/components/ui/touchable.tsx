import type { ReactElement, ReactNode } from 'react';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

export type TouchableProps = Omit<TouchableRippleProps, 'children'> & { children: ReactNode };

/** The base of every control: a button, unless `role` says otherwise, that shows its presses. */
export function Touchable({ children, ...rippleProps }: TouchableProps): ReactElement {
  return (
    <TouchableRipple borderless role="button" {...rippleProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
