import { LIVE_STATUS_CHANGES } from './statusChanges';

/**
 * SQL for whether the request of the `denials` row in scope was approved after that denial. An
 * approval of the same day counts, unless the history has the denial's own change after it.
 */
export const IS_APPROVED_AFTER_DENIAL = `EXISTS (
  SELECT 1 FROM ${LIVE_STATUS_CHANGES} approval
  WHERE approval.request_id = denials.request_id AND approval.status = 'approved'
    AND approval.changed_on >= denials.decided_on
    AND NOT EXISTS (
      SELECT 1 FROM ${LIVE_STATUS_CHANGES} denial_change
      WHERE denial_change.denial_id = denials.id AND denial_change.changed_on = approval.changed_on
        AND denial_change.created_at > approval.created_at))`;
