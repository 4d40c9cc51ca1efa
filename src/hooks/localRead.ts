/** Query options for a result that is large, and of no use once its screen has closed. */
export const LOCAL_READ = {
  staleTime: Infinity,
  gcTime: 0,
  retry: false,
  structuralSharing: false,
} as const;
