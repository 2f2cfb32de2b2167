/**
 * SQL for the id of the denial that the `cases` row in scope appeals. An appeal without `denialId`
 * belongs to the latest denial decided on or before its filing. Without `filedOn`, its decision
 * date is the limit, and without either there is none.
 */
export const APPEALED_DENIAL_ID = `coalesce(cases.denial_id, (
  SELECT latest.id FROM denials latest
  WHERE latest.request_id = cases.request_id AND latest.deleted_at IS NULL
    AND latest.decided_on <= coalesce(cases.filed_on, cases.decided_on, latest.decided_on)
  ORDER BY latest.decided_on DESC, latest.created_at DESC, latest.id LIMIT 1))`;
