import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import type { Session } from '@/database/database';
import { findFirstRecordYear } from '@/database/reportChoices';
import { listTreatments } from '@/database/treatments';
import type { PeriodReportKind } from '@/domain/report';
import { FormDateField } from '@/features/common/form/formFields';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { strings } from '@/i18n';
import { getIssueMessage } from '@/i18n/getIssueMessage';
import { Button } from '@/ui/Button';
import { ChoiceField } from '@/ui/ChoiceField';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SelectField } from '@/ui/SelectField';
import { Text } from '@/ui/Text';

import { countReportItems } from '../loadPeriodReport';
import { openPreview } from './previewSelection';
import {
  ALL_DATES_CHOICE,
  DATE_RANGE_CHOICE,
  dateRangeSchema,
  EVERYONE_CHOICE,
  listPeriodOptions,
  listScopeOptions,
  resolvePeriod,
} from './reportOptions';
import { SelectionSummary } from './SelectionSummary';

interface Props {
  kind: PeriodReportKind;
  treatmentId?: string;
}

async function loadChoices(session: Session, kind: PeriodReportKind) {
  return {
    periodOptions: listPeriodOptions(kind, await findFirstRecordYear(session), session.today),
    scopeOptions: listScopeOptions(await listTreatments(session)),
  };
}

function ReportOptions({
  kind,
  treatmentId,
  periodOptions,
  scopeOptions,
}: Props & Awaited<ReturnType<typeof loadChoices>>) {
  const { reports } = strings;
  const [periodChoice, setPeriodChoice] = useState(periodOptions[0]?.value ?? ALL_DATES_CHOICE);
  const [scopeChoice, setScopeChoice] = useState(treatmentId);
  const rangeForm = useForm({
    resolver: zodResolver(dateRangeSchema, { error: getIssueMessage }),
    defaultValues: { start: '', end: '' },
  });

  const scopeOption = scopeOptions.find(({ value }) => value === scopeChoice);
  const period = resolvePeriod(periodChoice, useWatch({ control: rangeForm.control }));
  const selection = period && {
    kind,
    period,
    scope: scopeOption?.scope ?? ({ type: 'everyone' } as const),
  };
  const countQuery = useDatabaseQuery(['reportItemCount', selection], async (session) =>
    selection ? countReportItems(session, selection) : null,
  );

  function previewOrShowErrors() {
    if (selection) openPreview(selection);
    else void rangeForm.handleSubmit(() => {})();
  }

  return (
    <Screen
      header={
        <ScreenHeader eyebrow={reports.title} title={reports.titles[kind]} onBack={navigateBack} />
      }
      footer={
        <Button
          label={reports.preview}
          isDisabled={countQuery.data === 0}
          onPress={previewOrShowErrors}
        />
      }
    >
      <Text color="textSecondary">{reports.descriptions[kind]}</Text>
      <ChoiceField
        label={kind === 'annual_summary' ? reports.options.year : reports.options.dates}
        options={periodOptions}
        value={periodChoice}
        onChange={setPeriodChoice}
      />
      {periodChoice === DATE_RANGE_CHOICE && (
        <FormProvider {...rangeForm}>
          <FormDateField name="start" label={reports.options.start} />
          <FormDateField name="end" label={reports.options.end} />
        </FormProvider>
      )}
      <SelectField
        label={reports.options.scope}
        options={scopeOptions}
        value={scopeOption?.value ?? EVERYONE_CHOICE}
        onChange={setScopeChoice}
      />
      <SelectionSummary kind={kind} countQuery={countQuery} />
    </Screen>
  );
}

export function ReportOptionsScreen(props: Props) {
  const { kind } = props;
  const query = useDatabaseQuery(['reportChoices', kind], (session) => loadChoices(session, kind));
  return (
    <QueryScreen query={query} title={strings.reports.titles[kind]}>
      {(choices) => <ReportOptions {...props} {...choices} />}
    </QueryScreen>
  );
}
