import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listScanPages } from '@/database/attachmentScans';

import { type AttachmentApp, createAttachmentApp } from '../../../test/createAttachmentApp';
import { chooseOption, pressButton, renderApp } from '../../../test/renderApp';

let fixture: AttachmentApp;

beforeEach(async () => {
  fixture = await createAttachmentApp();
  await renderApp(fixture.app, `/scan?ownerType=request&ownerId=${fixture.owner.ownerId}`);
});

const listPages = () =>
  fixture.app.database.read((session) => listScanPages(session, fixture.owner));

async function pressWhenEnabled(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function reviewPages(pageCount: number) {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    await pressWhenEnabled('Take picture');
    await screen.findByText(new RegExp(`^${pageNumber} pages? scanned$`));
  }
  await pressWhenEnabled('Review');
}

test('a double tap on Save adds one attachment', async () => {
  await reviewPages(2);
  const saveButton = await screen.findByRole('button', { name: 'Save as PDF' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Scan saved');
  expect(await fixture.listRows()).toMatchObject([{ pages: 2 }]);
});

test('a failed save keeps the pages', async () => {
  await reviewPages(2);
  fixture.app.pdfPrinter.setMode('fail');

  await pressButton('Save as PDF');

  await screen.findByText('The scan was not saved');
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('a full disk is named when a picture cannot be kept', async () => {
  fixture.app.fileStore.setMode('full');

  await pressWhenEnabled('Take picture');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

test('Retake replaces the selected page', async () => {
  await reviewPages(2);
  const [firstPage, secondPage] = await listPages();
  await chooseOption('Page 1');

  await pressButton('Retake');
  await pressWhenEnabled('Take picture');

  await screen.findByText('Page 1 of 2');
  expect(await listPages()).toEqual([
    expect.not.objectContaining({ photoPath: firstPage?.photoPath }),
    secondPage,
  ]);
});

test('Move puts the selected page at the chosen position', async () => {
  await reviewPages(2);
  const [firstPage, secondPage] = await listPages();

  await pressButton('Move');
  await chooseOption('Position 1');

  await screen.findByText('Page 1 of 2');
  expect(await listPages()).toEqual([secondPage, firstPage]);
});

test('removing the only page returns to the camera', async () => {
  await reviewPages(1);

  await pressButton('Remove');
  await pressButton('Remove page');

  expect(await screen.findByRole('button', { name: 'Take picture' })).toBeOnTheScreen();
});

test('a screen reader can move a crop handle', async () => {
  await reviewPages(1);
  await pressButton('Crop');

  fireEvent(screen.getByRole('slider', { name: 'Left edge' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pressButton('Apply crop');

  await screen.findByText('Page 1 of 1');
  expect((await listPages())[0]?.edits.crop).toMatchObject({ x: 0.02, width: 0.98 });
});

test('closing asks before it discards the pages', async () => {
  await reviewPages(1);

  await pressButton('Close');
  await pressButton('Discard scan');

  await waitFor(async () => expect(await fixture.app.fileStore.listStored()).toEqual([]));
});
