import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView } from 'react-native';

import { PAGE_COLORS } from '@/constants/colors';
import { createApiError } from '@tests/support/fake-api-client';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { LONG_NOTES, MEBIBYTE, readSourceFixture } from '@tests/support/source-files';
import {
  generateLesson,
  launchApp,
  listNonImagePaths,
  PDF_FILE,
  type TestApp,
} from '@tests/support/test-app';

const getThemeButton = () => screen.getByRole('button', { name: 'Choose a theme' });
const getPromptInput = () => screen.getByLabelText('Question or notes');

async function openCreate() {
  const app = await launchApp();
  await renderApp(app, '/create');
  return app;
}

async function chooseFile(app: TestApp, name: string, content: string | Uint8Array) {
  app.services.documentPicker.setNextDocument(name, content);
  await pressButton('Choose a file');
  await screen.findByText(name);
}

async function enterPrompt(prompt: string) {
  await fireEvent.press(await screen.findByRole('radio', { name: 'Ask' }));
  await fireEvent.changeText(getPromptInput(), prompt);
}

describe('Upload file', () => {
  it('disables Choose a theme until there is a source', async () => {
    await openCreate();

    expect(await screen.findByRole('button', { name: 'Choose a theme' })).toBeDisabled();
  });

  it('shows the format and size of an accepted file', async () => {
    await chooseFile(await openCreate(), 'Forces.ppsx', readSourceFixture('forces.pptx'));

    expect(screen.getByText('PPTX · 44 KB')).toBeOnTheScreen();
    expect(getThemeButton()).toBeEnabled();
  });

  it.each([
    {
      name: 'textbook.pdf',
      content: new Uint8Array(21 * MEBIBYTE),
      advice: /choose Print.*photograph the pages/,
    },
    { name: 'essay.doc', content: Buffer.from('d0cf11e0', 'hex'), advice: /save it as DOCX/ },
    { name: 'notes.txt', content: Buffer.from('Notes', 'utf16le'), advice: /Save the file as UTF-8/ },
  ])('says what to do about the rejected $name', async ({ name, content, advice }) => {
    await chooseFile(await openCreate(), name, content);

    expect(screen.getByText(advice)).toBeOnTheScreen();
    expect(getThemeButton()).toBeDisabled();
  });

  it('removes the file and its copy', async () => {
    const app = await openCreate();
    await chooseFile(app, PDF_FILE.name, PDF_FILE.content);

    await pressButton('Remove file');

    expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeEnabled();
    expect(listNonImagePaths(app)).toEqual([]);
  });

  it('reports a file that cannot be saved', async () => {
    const app = await openCreate();
    app.disk.faults.move = () => true;
    app.services.documentPicker.setNextDocument(PDF_FILE.name, PDF_FILE.content);

    await pressButton('Choose a file');

    expect(await screen.findByText(/Free up some storage space/)).toBeOnTheScreen();
  });
});

describe('Ask', () => {
  it('turns a long paste into Pasted notes', async () => {
    await openCreate();

    await enterPrompt(LONG_NOTES);

    expect(await screen.findByText('5,999 characters')).toBeOnTheScreen();
    expect(getThemeButton()).toBeEnabled();
  });

  it('restores the earlier text when Pasted notes are removed', async () => {
    await openCreate();
    await enterPrompt('Week 3: ');
    await enterPrompt(`Week 3: ${LONG_NOTES}`);

    await pressButton('Remove pasted notes');

    expect(await screen.findByLabelText('Question or notes')).toHaveDisplayValue('Week 3: ');
  });

  it('keeps typed text over the limit', async () => {
    await openCreate();
    await enterPrompt('a'.repeat(2_000));

    await enterPrompt('a'.repeat(2_001));

    expect(getPromptInput()).toHaveDisplayValue('a'.repeat(2_001));
  });

  it('shows a red counter over the limit', async () => {
    const app = await openCreate();

    await act(() => app.data.draft.updateDraft({ sourceType: 'prompt', prompt: 'a'.repeat(2_001) }));

    expect(screen.getByText('2,001 / 2,000')).toHaveStyle({ color: PAGE_COLORS.light.danger });
  });

  it('explains a prompt under the minimum length', async () => {
    await openCreate();

    await enterPrompt('pH');

    expect(screen.getByText('Type at least 3 characters.')).toBeOnTheScreen();
  });

  it('fills an empty field with a suggestion', async () => {
    await openCreate();
    await enterPrompt('');

    await pressButton('Why did Rome fall?');

    expect(getPromptInput()).toHaveDisplayValue('Why did Rome fall?');
  });

  it('preselects the theme of a suggestion', async () => {
    await openCreate();
    await enterPrompt('');

    await pressButton('Why did Rome fall?');
    await pressButton('Choose a theme');

    expect(await screen.findByRole('radio', { name: /^Detective/ })).toBeChecked();
  });

  it('asks before a suggestion replaces typed text', async () => {
    const app = await openCreate();
    await enterPrompt('My own question');

    await pressButton('Why did Rome fall?');

    expect(app.data.draft.draft$.peek().prompt).toBe('My own question');
  });

  it('replaces typed text with a suggestion after the confirmation', async () => {
    await openCreate();
    await enterPrompt('My own question');

    await pressButton('Why did Rome fall?');
    await pressButton('Replace');

    expect(await screen.findByDisplayValue('Why did Rome fall?')).toBeOnTheScreen();
  });
});

describe('Focus', () => {
  it('toggles a topic with its chip', async () => {
    await openCreate();
    await fireEvent.changeText(await screen.findByLabelText('Focus'), 'Key definitions.');

    await pressButton('Add Common mistakes');
    await pressButton('Remove Key definitions');

    expect(screen.getByLabelText('Focus')).toHaveDisplayValue('Common mistakes.');
  });

  it('is centered in the area that the keyboard leaves', async () => {
    await openCreate();
    const input = await screen.findByLabelText('Focus');
    await fireEvent(screen.getByTestId('focus-row'), 'layout', {
      nativeEvent: { layout: { y: 500, height: 160 } },
    });

    await fireEvent(input, 'focus');
    await fireEvent(screen.getByTestId('create-form'), 'layout', {
      nativeEvent: { layout: { width: 320, height: 220 } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 470, animated: true });
  });
});

it('shows the chosen language and level', async () => {
  await openCreate();

  await pressButton(/^Language and level/);
  await pressButton('More languages');
  await fireEvent.press(screen.getByRole('radio', { name: 'Español' }));
  await fireEvent.press(screen.getByRole('radio', { name: /^University/ }));
  await pressButton('Done');

  expect(await screen.findByText('Español · University')).toBeOnTheScreen();
});

describe('after Edit request', () => {
  async function openEditedRequest() {
    const app = await launchApp();
    app.api.generateLesson.mockRejectedValueOnce(createApiError('safety'));
    await app.data.draft.restoreRequest(await generateLesson(app, { file: PDF_FILE }));
    await renderApp(app, '/create');
  }

  it('names the lesson that Generate replaces', async () => {
    await openEditedRequest();

    expect(await screen.findByText('Water cycle')).toBeOnTheScreen();
    expect(screen.getByText('The new one will replace it')).toBeOnTheScreen();
  });

  it('asks before Cancel discards a change', async () => {
    await openEditedRequest();
    await fireEvent.changeText(await screen.findByLabelText('Focus'), 'Rain');

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('returns on Cancel to the Library, where the lesson stays', async () => {
    await openEditedRequest();

    await pressButton('Cancel');

    expect(await screen.findByText(/Not suitable/)).toBeOnTheScreen();
  });
});

it('disables Create under a banner while offline', async () => {
  const app = await openCreate();
  await enterPrompt('Explain photosynthesis');

  await act(() => app.services.systemMonitor.setOnline(false));

  expect(screen.getByText("You're offline — generation needs a connection")).toBeOnTheScreen();
  expect(getThemeButton()).toBeDisabled();
});

it('dismisses the keyboard of a field that going offline disables', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const app = await openCreate();
  await fireEvent(await screen.findByLabelText('Focus'), 'focus');

  await act(() => app.services.systemMonitor.setOnline(false));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
