import { createContext, useContext, type ReactNode } from 'react';

import type { Formatter } from './formatter';

export interface FormatterProviderProps {
  formatter: Formatter;
  children: ReactNode;
}

const FormatterContext = createContext<Formatter | null>(null);

export function FormatterProvider({ formatter, children }: FormatterProviderProps) {
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (formatter === null) {
    throw new Error('useFormatter requires a FormatterProvider ancestor');
  }
  return formatter;
}
