import { useQuery } from '@tanstack/react-query';

export function useIsPremium(): boolean {
  return useQuery({ queryKey: ['x'], queryFn: () => false }).data ?? false;
}
