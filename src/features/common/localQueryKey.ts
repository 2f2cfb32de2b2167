/** The root key of every query of on-device state. Each successful mutation invalidates it. */
export const LOCAL_QUERY_KEY = 'local';
