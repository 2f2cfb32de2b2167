import type { ReactNode } from 'react';

interface LockGateProps {
  isNewDatabase: boolean;
  children: ReactNode;
}

export function LockGate({ children }: LockGateProps) {
  return children;
}
