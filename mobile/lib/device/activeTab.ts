export type ActiveTab =
  { state: 'active' | 'asking' | 'insecure' } | { state: 'elsewhere'; takeOver: () => void };

/** Whether this copy of the app may use the stored books. A phone runs only one copy. */
export function useActiveTab(): ActiveTab {
  return { state: 'active' };
}
