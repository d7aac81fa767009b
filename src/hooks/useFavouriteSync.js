export function useFavouriteSync() {}
