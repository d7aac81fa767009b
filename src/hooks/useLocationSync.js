export function useLocationSync() {}
