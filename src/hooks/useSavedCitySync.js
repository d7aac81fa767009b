export function useSavedCitySync() {}
