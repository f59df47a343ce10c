import type { ReactNode } from 'react';

export function DatabaseProvider({ children }: { children: ReactNode }) {
  return children;
}
