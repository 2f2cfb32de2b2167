/** The root key of every query of on-device state. Each settled mutation invalidates it. */
export const LOCAL_QUERY_KEY = 'local';
