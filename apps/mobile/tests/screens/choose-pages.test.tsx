import { fireEvent, screen } from '@testing-library/react-native';

import { createApiError } from '@tests/support/fake-api-client';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { TEXTBOOK_OUTLINE } from '@tests/support/source-files';
import { launchApp, PDF_FILE, pickFile } from '@tests/support/test-app';

const PAGES_ROW = /^Pages/;
const SHORT_OUTLINE = { pageCount: 30, overlayPages: [], bookmarks: [] };

async function openCreateWithPdf(outline = TEXTBOOK_OUTLINE) {
  const app = await launchApp();
  app.api.getPdfOutline.mockResolvedValue(outline);
  await pickFile(app, PDF_FILE.name, PDF_FILE.content);
  await renderApp(app, '/create');
  return app;
}

async function toggleBookmark(name: RegExp) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

async function enterRange(firstText: string, lastText: string) {
  await fireEvent.changeText(await screen.findByLabelText('From page'), firstText);
  await fireEvent.changeText(screen.getByLabelText('To page'), lastText);
}

it('says that choosing sends the file, and sends nothing before that', async () => {
  const app = await openCreateWithPdf();

  expect(await screen.findByRole('button', { name: PAGES_ROW })).toHaveTextContent(/sends the file.*All/);
  expect(app.api.getPdfOutline).not.toHaveBeenCalled();
});

it('shows the chosen bookmarks on Create', async () => {
  await openCreateWithPdf();
  await pressButton(PAGES_ROW);

  await pressButton('Parts of Circulation');
  await toggleBookmark(/The heart/);
  await toggleBookmark(/Blood pressure/);
  await pressButton('Use these 38 pages');

  expect(await screen.findByText('83–120 (38 pages)')).toBeOnTheScreen();
});

describe('a checked bookmark that is over the limit', () => {
  beforeEach(async () => {
    await openCreateWithPdf();
    await pressButton(PAGES_ROW);
    await toggleBookmark(/Circulation/);
  });

  it('expands', async () => {
    expect(await screen.findByRole('checkbox', { name: /Vessels/ })).toBeChecked();
  });

  it('shows the excess', () => {
    expect(screen.getByText('Leave 16 or more for another lesson.')).toBeOnTheScreen();
  });

  it('cannot be used', () => {
    expect(screen.getByRole('button', { name: 'Use these pages' })).toBeDisabled();
  });
});

it('requires a choice once the file is known to be over the limit', async () => {
  await openCreateWithPdf();
  await pressButton(PAGES_ROW);
  await screen.findByText('No pages chosen');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Choose a theme' })).toBeDisabled();
});

it('explains a bad range', async () => {
  await openCreateWithPdf(SHORT_OUTLINE);
  await pressButton(PAGES_ROW);

  await enterRange('20', '10');

  expect(screen.getByText('Enter pages from 1 to 30, lowest first.')).toBeOnTheScreen();
});

it('explains a first page past the end before the last is entered', async () => {
  await openCreateWithPdf(SHORT_OUTLINE);
  await pressButton(PAGES_ROW);

  await enterRange('31', '');

  expect(screen.getByText('Enter pages from 1 to 30, lowest first.')).toBeOnTheScreen();
});

it('returns to the whole file after a choice', async () => {
  await openCreateWithPdf(SHORT_OUTLINE);
  await pressButton(PAGES_ROW);
  await enterRange('3', '3');
  await pressButton('Use this page');

  await pressButton(PAGES_ROW);
  await pressButton('Use the whole file');

  expect(await screen.findByText('All')).toBeOnTheScreen();
});

it('requests the outline again on Try again', async () => {
  const app = await openCreateWithPdf();
  app.api.getPdfOutline.mockRejectedValueOnce(createApiError('timeout'));
  await pressButton(PAGES_ROW);

  await pressButton('Try again');

  expect(await screen.findByRole('checkbox', { name: /Cells/ })).toBeOnTheScreen();
});
