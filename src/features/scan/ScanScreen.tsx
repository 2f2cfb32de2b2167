import { Redirect, Stack } from 'expo-router';

import { type AttachmentTarget, attachmentTargetSchema } from '@/domain/attachment';
import { useScanPages } from '@/features/attachments/attachmentQueries';
import { QueryScreen } from '@/features/common/QueryScreen';
import { strings } from '@/i18n';
import { HeaderThemeProvider } from '@/ui/ThemeProvider';

import { ScanFlow } from './ScanFlow';

export function ScanScreen(params: Partial<Record<keyof AttachmentTarget, string>>) {
  const { data: target } = attachmentTargetSchema.safeParse(params);
  return target ? <TargetScanScreen target={target} /> : <Redirect href="/" />;
}

function TargetScanScreen({ target }: { target: AttachmentTarget }) {
  const query = useScanPages(target);

  return (
    // Dark in both themes, so that the edges of white paper stand out.
    <HeaderThemeProvider>
      {/* The back swipe of iOS would compete with the crop handles. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <QueryScreen query={query} title={strings.scan.title}>
        {(pages) => <ScanFlow target={target} pages={pages} />}
      </QueryScreen>
    </HeaderThemeProvider>
  );
}
