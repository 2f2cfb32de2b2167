import type { JsonObject } from './incomingRecord';

const INSTANT_WITH_ZONE = /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+) ?(?:Z|([+-]\d\d):?(\d\d)?)$/;

/**
 * Rewrites, in place, the timestamps that SQL and scripting languages write with a space or with an
 * offset such as `+0000`. A value without a zone is ambiguous, and is left for validation to reject.
 */
export function normalizeInstants(json: JsonObject): void {
  for (const field in json) {
    const value = json[field];
    if (!field.endsWith('At') || typeof value !== 'string') continue;
    const match = INSTANT_WITH_ZONE.exec(value);
    if (!match) continue;
    const [, date, time, offsetHours, offsetMinutes = '00'] = match;
    json[field] = `${date}T${time}${offsetHours ? `${offsetHours}:${offsetMinutes}` : 'Z'}`;
  }
}
