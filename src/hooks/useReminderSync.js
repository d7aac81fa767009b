export function useReminderSync() {}
