import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { addFigureToFirstPanel, launchWithChangedLesson } from '@tests/support/stored-lesson';
import { generateLesson, launchApp, relaunchApp, type TestApp } from '@tests/support/test-app';

const TITLE = 'The Treasure of Photosynthesis';

let app: TestApp;
let lessonId: string;
let sectionId: string;

beforeEach(async () => {
  const previousApp = await launchApp();
  lessonId = await generateLesson(previousApp);
  sectionId = `${lessonId}-section-2`;
  await previousApp.data.lessons.editSection(lessonId, sectionId, {
    heading: 'Dentro de la hoja',
    bodyText: 'La hoja es verde. Cada célula capta luz.',
  });
  app = await relaunchApp(previousApp);
});

async function searchLessons(queryText: string) {
  const router = await renderApp(app);
  await pressButton('Search');
  await fireEvent.changeText(await screen.findByLabelText('Search lessons'), queryText);
  return router;
}

describe('search results', () => {
  it('shows the matching line with the match in bold', async () => {
    await searchLessons('CELULA');

    expect(await screen.findByText('Cada célula capta luz.')).toBeOnTheScreen();
    expect(screen.getByText('célula')).toHaveStyle({ fontWeight: '700' });
  });

  it('moves the bold text as the query changes', async () => {
    await searchLessons('celula');
    await screen.findByText('célula');

    await fireEvent.changeText(screen.getByLabelText('Search lessons'), 'capta');

    expect(await screen.findByText('capta')).toHaveStyle({ fontWeight: '700' });
  });

  it('opens a transcript match at its section', async () => {
    const router = await searchLessons('celula');

    await fireEvent.press(await screen.findByText('célula'));

    expect(router.getSearchParams()).toEqual({ lessonId, mode: 'transcript', sectionId, query: 'celula' });
  });

  it('marks the match in the transcript', async () => {
    await searchLessons('celula');

    await fireEvent.press(await screen.findByText('célula'));

    expect(await screen.findByTestId('marked-text')).toHaveTextContent('célula');
  });

  it('opens a match in a figure without changing the reading position', async () => {
    ({ app, lessonId } = await launchWithChangedLesson(addFigureToFirstPanel, { lastPanelIndex: 7 }));
    const router = await searchLessons('algae');

    await fireEvent.press(await screen.findByText('Figure · Calvin’s algae'));

    expect(await screen.findByTestId('comic-mode')).toBeOnTheScreen();
    expect(router.getSearchParams()).toMatchObject({ panelIndex: '0', anchor: 'figure' });
    expect(app.data.lessons.getReadingPosition(lessonId)).toBe(7);
  });

  it('opens a title match in the default mode', async () => {
    const router = await searchLessons('photosynthesis');

    await fireEvent.press(await screen.findByText(TITLE));

    expect(router.getPathnameWithParams()).toBe(`/lesson/${lessonId}`);
  });

  it('drops a lesson that is deleted', async () => {
    await searchLessons('celula');
    await screen.findByText('célula');

    await act(() => app.data.lessons.deleteLesson(lessonId));

    expect(screen.getByText('No lessons match “celula”')).toBeOnTheScreen();
  });

  it('does not report no match while transcripts load', async () => {
    jest
      .spyOn(app.disk.keyValueStore, 'readValues')
      .mockReturnValue(Promise.withResolvers<string[]>().promise);

    await searchLessons('celula');

    expect(screen.getByRole('progressbar', { name: 'Searching lessons' })).toBeOnTheScreen();
    expect(screen.queryByText(/No lessons match/)).toBeNull();
  });

  it('shows a failed read instead of no match', async () => {
    app.disk.faults.read = () => true;

    await searchLessons('celula');

    expect(await screen.findByText('Some lessons may be missing from the results.')).toBeOnTheScreen();
    expect(screen.queryByText(/No lessons match/)).toBeNull();
  });

  it('finds the lesson when Try again succeeds', async () => {
    app.disk.faults.read = () => true;
    await searchLessons('celula');
    app.disk.faults.read = undefined;

    await pressButton('Try again');

    expect(await screen.findByText('célula')).toBeOnTheScreen();
  });
});

describe('Create this lesson', () => {
  it('opens Create with the query as the prompt', async () => {
    const router = await searchLessons('volcanoes');

    await pressButton('Create this lesson');

    expect(router.getPathname()).toBe('/create');
    expect(screen.getByDisplayValue('volcanoes')).toBeOnTheScreen();
  });

  it('asks before it replaces a typed prompt', async () => {
    app.data.draft.updateDraft({ sourceType: 'prompt', prompt: 'Why do tides turn?' });
    await searchLessons('volcanoes');

    await pressButton('Create this lesson');

    expect(await screen.findByText('Replace what’s in Create?')).toBeOnTheScreen();
    expect(app.data.draft.draft$.peek().prompt).toBe('Why do tides turn?');
  });
});
