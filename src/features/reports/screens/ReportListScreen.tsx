import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import Scale from 'lucide-react-native/icons/scale';

import { isPeriodReportKind, REPORT_KINDS, type ReportKind } from '@/domain/report';
import { navigateBack } from '@/features/common/navigateBack';
import { strings } from '@/i18n';
import type { IconComponent } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import type { Tone } from '@/ui/tokens';

const APPEARANCES: Record<ReportKind, { icon: IconComponent; tone: Tone }> = {
  appeal_evidence: { icon: Scale, tone: 'tertiary' },
  authorization_history: { icon: ClipboardList, tone: 'success' },
  denial_pattern: { icon: ChartColumn, tone: 'error' },
  step_therapy: { icon: Pill, tone: 'tertiary' },
  communication_summary: { icon: Phone, tone: 'primary' },
  annual_summary: { icon: CalendarRange, tone: 'neutral' },
};

export function ReportListScreen({ treatmentId }: { treatmentId?: string }) {
  const { reports } = strings;

  function renderRow(kind: ReportKind) {
    const pathname = kind === 'appeal_evidence' ? '/reports/evidence' : `/reports/${kind}`;
    return (
      <ListRow
        key={kind}
        title={reports.titles[kind]}
        subtitle={reports.descriptions[kind]}
        {...APPEARANCES[kind]}
        onPress={() => router.push({ pathname, params: treatmentId ? { treatmentId } : {} })}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={reports.title} onBack={navigateBack} />}>
      <Text color="textSecondary">{reports.introduction}</Text>
      <Section title={reports.forAppeal}>
        <RowGroup>{renderRow('appeal_evidence')}</RowGroup>
      </Section>
      <Section title={reports.overTime}>
        <RowGroup>{REPORT_KINDS.filter(isPeriodReportKind).map(renderRow)}</RowGroup>
      </Section>
    </Screen>
  );
}
