import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { Session } from '@/database/database';
import { findLastPlanDetails } from '@/database/requests';
import { listTreatments } from '@/database/treatments';
import { EMPTY_PLAN_DETAILS, type PlanDetails, type RequestFormFields } from '@/domain/request';
import { QueryScreen } from '@/features/common/QueryScreen';
import { TreatmentRequiredScreen } from '@/features/common/TreatmentRequiredScreen';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { strings } from '@/i18n';

import { NewRequestForm } from './NewRequestForm';

async function readPlanDetails(session: Session, treatmentId?: string): Promise<PlanDetails> {
  return (treatmentId && (await findLastPlanDetails(session, treatmentId))) || EMPTY_PLAN_DETAILS;
}

export function NewRequestScreen({ treatmentId }: { treatmentId?: string }) {
  const query = useDatabaseQuery(['newRequest', treatmentId], async (session) => {
    const treatments = await listTreatments(session);
    const initialTreatmentId =
      treatmentId ?? (treatments.length === 1 ? treatments[0]?.id : undefined);
    return {
      treatments,
      initialTreatmentId,
      planDetails: await readPlanDetails(session, initialTreatmentId),
    };
  });

  return (
    <QueryScreen query={query} title={strings.requests.add}>
      {({ treatments, initialTreatmentId, planDetails }) =>
        treatments.length === 0 ? (
          <TreatmentRequiredScreen title={strings.requests.add} />
        ) : (
          <NewRequestForm
            title={strings.requests.add}
            submitLabel={strings.requests.save}
            draftKey={`request:new:${initialTreatmentId ?? ''}`}
            ownerId={initialTreatmentId}
            treatments={treatments}
            initialValues={{
              ...planDetails,
              treatmentId: initialTreatmentId ?? '',
              status: 'submitted',
            }}
          >
            <PlanDetailsPrefill initialPlanDetails={planDetails} />
          </NewRequestForm>
        )
      }
    </QueryScreen>
  );
}

/** When the treatment changes, replaces the plan details that the user has not edited. */
function PlanDetailsPrefill({ initialPlanDetails }: { initialPlanDetails: PlanDetails }) {
  const { getValues, setValue } = useFormContext<RequestFormFields>();
  const treatmentId = useWatch<RequestFormFields, 'treatmentId'>({ name: 'treatmentId' });
  const { data: planDetails } = useDatabaseQuery(['lastPlanDetails', treatmentId], (session) =>
    readPlanDetails(session, treatmentId),
  );
  const prefilledRef = useRef(initialPlanDetails);

  useEffect(() => {
    if (!planDetails) return;
    for (const name of Object.keys(planDetails) as (keyof PlanDetails)[]) {
      if (getValues(name) === prefilledRef.current[name]) setValue(name, planDetails[name]);
    }
    prefilledRef.current = planDetails;
  }, [planDetails, getValues, setValue]);

  return null;
}
