import { createContext } from 'react';
import { useRequiredContext } from '@/hooks/use-required-context';
import type { Runtime } from '@/lib/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}
