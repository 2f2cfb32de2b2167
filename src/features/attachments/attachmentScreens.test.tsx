import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_JPEG } from '../../../dev/sampleJpeg';
import { addAttachment } from '../../../test/builders';
import { type AttachmentApp, createAttachmentApp } from '../../../test/createAttachmentApp';
import { createPdfBytes } from '../../../test/createPdfBytes';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

let fixture: AttachmentApp;

beforeEach(async () => {
  fixture = await createAttachmentApp();
});

async function attachLetter(options?: Parameters<typeof createPdfBytes>[0]) {
  return fixture.attach({ name: 'Letter.pdf', content: await createPdfBytes(options) });
}

describe('the attach sheet', () => {
  async function chooseSource(name: RegExp) {
    await renderApp(fixture.app, fixture.requestPath);
    await pressButton('Add attachment');
    await pressButton(name);
  }

  test('lists an imported PDF with its page count', async () => {
    fixture.app.filePicker.setNextFile({
      name: 'Letter.pdf',
      content: await createPdfBytes({ pageCount: 4 }),
    });

    await chooseSource(/^Import a file/);

    expect(await screen.findByText('PDF · 4 pages')).toBeOnTheScreen();
  });

  test('recognizes the text of a chosen photo', async () => {
    fixture.app.filePicker.setNextFile({ name: 'Photo.jpg', content: SAMPLE_JPEG });

    await chooseSource(/^Choose a photo/);

    await waitFor(async () =>
      expect((await fixture.listRows())[0]?.recognizedText).toContain('methotrexate'),
    );
  });

  test('names the cause when a file is refused', async () => {
    fixture.app.filePicker.setNextFile({ name: 'Letter.pdf', content: 'Dear member,' });

    await chooseSource(/^Import a file/);

    expect(await screen.findByText(/is not a PDF, JPEG, PNG, HEIC or WebP/)).toBeOnTheScreen();
  });

  test('does nothing when the picker is cancelled', async () => {
    const pickDocument = jest.spyOn(fixture.app.filePicker, 'pickDocument');

    await chooseSource(/^Import a file/);

    await waitFor(() => expect(pickDocument).toHaveReturned());
    expect([await fixture.listRows(), screen.queryByText(/attached/)]).toEqual([[], null]);
  });

  test('leads to the device settings when the camera is denied', async () => {
    fixture.app.camera.setMode('denied');
    await chooseSource(/^Scan/);

    await pressButton('Open device settings');

    expect(fixture.app.systemLinks.getSettingsOpenCount()).toBe(1);
  });
});

describe('the viewer', () => {
  test('shares a copy under the name of the attachment', async () => {
    await renderApp(fixture.app, `/attachment/${await attachLetter()}`);

    await pressButton('Share');

    await waitFor(() =>
      expect(fixture.app.shareSheet.sharedFiles).toEqual([
        { uri: expect.stringMatching(/\/Letter\.pdf$/), mimeType: 'application/pdf' },
      ]),
    );
  });

  test('offers another app when an image cannot be displayed', async () => {
    const id = await fixture.attach({ name: 'Member card.jpg', content: SAMPLE_JPEG });
    await renderApp(fixture.app, `/attachment/${id}`);

    fireEvent(await screen.findByLabelText('Member card'), 'error');

    expect(await screen.findByRole('button', { name: 'Open in another app' })).toBeOnTheScreen();
  });

  test('offers another app instead of displaying a protected PDF', async () => {
    await renderApp(fixture.app, `/attachment/${await attachLetter({ userPassword: 'secret' })}`);

    expect(await screen.findByRole('button', { name: 'Open in another app' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Letter')).toBeNull();
  });

  test('renames an attachment and keeps its extension', async () => {
    await renderApp(fixture.app, `/attachment/${await attachLetter()}`);
    await pressButton('More actions');
    await pressButton('Rename');

    await fillField('Name', 'First denial');
    await pressButton('Save name');

    await screen.findByRole('heading', { name: 'First denial' });
    expect(await fixture.listRows()).toMatchObject([{ fileName: 'First denial.pdf' }]);
  });

  test('deletes an attachment and returns to its record', async () => {
    await attachLetter();
    await renderApp(fixture.app, fixture.requestPath);
    await pressButton(/^Letter/);
    await pressButton('More actions');

    await pressButton('Delete');

    expect(await screen.findByText('Add attachment')).toBeOnTheScreen();
  });

  test('reports a file that is no longer on the disk as missing', async () => {
    const id = await addAttachment(fixture.app.database, fixture.owner, { localPath: 'lost.pdf' });

    await renderApp(fixture.app, `/attachment/${id}`);

    expect(await screen.findByText('This file is missing')).toBeOnTheScreen();
  });

  test('displays a missing file once it is attached again', async () => {
    await renderApp(
      fixture.app,
      `/attachment/${await addAttachment(fixture.app.database, fixture.owner)}`,
    );
    fixture.app.filePicker.setNextFile({
      name: 'Copy.pdf',
      content: await createPdfBytes({ pageCount: 2 }),
    });

    await pressButton('Attach again');
    await pressButton(/^Import a file/);

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });
});

test('the denial form keeps its fields while the letter is read', async () => {
  await attachLetter();
  await renderApp(fixture.app, `/denial/new?requestId=${fixture.owner.ownerId}`);
  await fillField('Appeal deadline', '1/16/27');

  await pressButton('Open Letter');
  await screen.findByText('Page 1 of 1');
  await pressButton('Back');

  expect(await screen.findByDisplayValue(/1\/16\/27|Jan 16, 2027/)).toBeOnTheScreen();
});

test('recognition that was interrupted resumes at launch', async () => {
  await fixture.attach({ name: 'Photo.jpg', content: SAMPLE_JPEG });

  await renderApp(fixture.app);

  await waitFor(async () =>
    expect((await fixture.listRows())[0]?.recognizedText).toContain('methotrexate'),
  );
});
