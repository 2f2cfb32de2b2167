import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';

import type { PeriodReportKind } from '@/domain/report';
import { strings } from '@/i18n';
import { Banner } from '@/ui/Banner';

interface Props {
  kind: PeriodReportKind;
  /** Its data is null while the selection is invalid. */
  countQuery: UseQueryResult<number | null>;
}

export function SelectionSummary({ kind, countQuery }: Props) {
  const { options, empty } = strings.reports;
  const itemCount = countQuery.data;

  if (countQuery.isError) {
    const retry = { label: strings.ui.retry, onPress: () => void countQuery.refetch() };
    return <Banner tone="error" icon={CircleAlert} title={options.countFailed} action={retry} />;
  }
  if (itemCount === 0)
    return <Banner tone="neutral" icon={SearchX} title={empty.title} message={empty.message} />;

  const title = itemCount ? options.inSelection(options.itemCounts[kind](itemCount)) : undefined;
  return <Banner icon={FileText} title={title} message={options.bases[kind]} />;
}
