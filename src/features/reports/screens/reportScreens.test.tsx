import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addReportRecords } from '../../../../test/addReportRecords';
import { addAttachment } from '../../../../test/builders';
import { getHtmlText } from '../../../../test/getHtmlText';
import {
  chooseOption,
  createTestApp,
  fillField,
  pressButton,
  renderApp,
  toggleSwitch,
} from '../../../../test/renderApp';

async function createAppWithRecords() {
  const app = await createTestApp({ isPro: true });
  const ids = await addReportRecords(app.database);
  return { app, ids };
}

test('previews and shares a report of the chosen year', async () => {
  const { app } = await createAppWithRecords();
  await renderApp(app, '/reports');

  await pressButton(/^Authorization history/);
  await chooseOption('2025');
  await screen.findByText('1 request in this selection');
  await pressButton('Preview report');
  await pressButton('Share PDF');

  await waitFor(() =>
    expect(app.shareSheet.sharedFiles).toEqual([
      {
        uri: expect.stringMatching(/Authorization-history-2027-01-11\.pdf$/),
        mimeType: 'application/pdf',
      },
    ]),
  );
});

test('says that a selection is empty and offers no preview', async () => {
  const { app, ids } = await createAppWithRecords();

  await renderApp(app, `/reports/step_therapy?treatmentId=${ids.imagingId}`);

  expect(await screen.findByText('Nothing to report')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Preview report' })).toBeDisabled();
});

test('shows an error when the date range ends before it starts', async () => {
  const { app } = await createAppWithRecords();
  await renderApp(app, '/reports/denial_pattern');

  await chooseOption('Date range');
  await fillField('From', '6/1/26');
  await fillField('Through', '5/1/26');
  await pressButton('Preview report');

  expect(await screen.findByText('Choose a date on or after Jun 1, 2026.')).toBeOnTheScreen();
});

test('makes the report on Retry after printing fails', async () => {
  const { app } = await createAppWithRecords();
  app.pdfPrinter.setMode('fail');
  await renderApp(app, '/reports/denial_pattern');
  await pressButton('Preview report');
  await screen.findByText('The report could not be made');

  app.pdfPrinter.setMode('succeed');
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
});

test('removes the file of a report that was not shared', async () => {
  const { app } = await createAppWithRecords();
  await renderApp(app, '/reports/denial_pattern');
  await pressButton('Preview report');
  await screen.findByRole('button', { name: 'Share PDF' });

  await pressButton('Back');

  await waitFor(() => expect(app.fileStore.listCached()).toEqual([]));
});

test('prints the packet with the chosen calls and notes', async () => {
  const { app, ids } = await createAppWithRecords();
  await renderApp(app, `/reports/evidence?requestId=${ids.renewalId}`);

  fireEvent.press(await screen.findByRole('checkbox', { name: /Asked for the criteria/ }));
  await toggleSwitch('Include private notes', true);
  await pressButton('Preview report');
  await screen.findByRole('button', { name: 'Share PDF' });

  const printedText = getHtmlText(app.pdfPrinter.printedHtml[0]);
  expect(
    printedText.match(/Asked for the criteria|Faxed the lab results|A private remark/g),
  ).toEqual(['Faxed the lab results', 'A private remark']);
});

test('names a file that is not included before sharing', async () => {
  const { app, ids } = await createAppWithRecords();
  await addAttachment(app.database, { ownerType: 'request', ownerId: ids.renewalId });
  await renderApp(app, `/reports/evidence?requestId=${ids.renewalId}`);
  await pressButton('Preview report');

  await pressButton('Share PDF');

  expect(await screen.findByText('Denial letter.pdf: The file is missing.')).toBeOnTheScreen();
  expect(app.shareSheet.sharedFiles).toEqual([]);
});

test.each(['/reports', '/reports/denial_pattern', '/reports/evidence', '/reports/preview'])(
  'leads from %s to the Pro page without Pro',
  async (path) => {
    await renderApp(await createTestApp(), path);

    expect(await screen.findByRole('button', { name: /^Get Lifetime/ })).toBeOnTheScreen();
  },
);
