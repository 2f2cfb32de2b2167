export function useNotificationNavigation() {}
