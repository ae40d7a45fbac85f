import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  addFigureToFirstPanel,
  launchWithChangedLesson,
  TIMELINE_FIGURE,
  truncateContent,
} from '@tests/support/stored-lesson';
import { launchWithTeachingLesson } from '@tests/support/teaching-lesson';
import { getPanel, getQuestion, openLesson, pressControl, renderViewer } from '@tests/support/viewer-screen';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function openTeachingLesson(...answers: number[][]) {
  const { app, lessonId, sectionIds, answerQuestions } = await launchWithTeachingLesson();
  await answerQuestions(...answers);
  return { app, sectionIds, router: await renderViewer(app, lessonId) };
}

function getScore() {
  return within(screen.getByTestId('lesson-score'));
}

describe('key terms', () => {
  it('gives a screen reader the definition through an action of the panel', async () => {
    await openTeachingLesson();
    const panel = getPanel(1).getByRole('img');
    const actionName = panel.props.accessibilityActions[0].name;

    await fireEvent(panel, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(screen.getByText('Plants with chlorophyll.')).toBeOnTheScreen();
  });

  it('opens the key terms of Summary from the sheet', async () => {
    const { router } = await openTeachingLesson();
    await fireEvent.press(screen.getByText('Green plants', INCLUDE_HIDDEN));

    await pressControl('button', 'All key terms');

    expect(router.getSearchParams()).toMatchObject({ mode: 'summary', anchor: 'keyTerms' });
  });
});

describe('figures', () => {
  it('offers to report a figure', async () => {
    await openTeachingLesson();

    await pressControl('button', /Options for the figure/);

    expect(screen.getByRole('button', { name: 'Report a problem' })).toBeOnTheScreen();
  });
});

describe('questions', () => {
  it('explains a wrong choice', async () => {
    await openTeachingLesson();

    await pressControl('button', /Soil/, getQuestion(1));

    expect(screen.getByText('The soil weighs the same.')).toBeOnTheScreen();
  });

  it.each([
    [[], 'You got it on the first try!'],
    [[0], 'You got it!'],
  ])('after the tries %j, confirms the correct choice with "%s"', async (answers, expectedVerdict) => {
    await openTeachingLesson(answers);

    await pressControl('button', /Air/, getQuestion(1));

    expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
  });

  it('disables the other choices after the correct one', async () => {
    await openTeachingLesson([1]);

    expect(getQuestion(1).getByRole('button', { name: /Light/ })).toBeDisabled();
  });

  it('reports an answer that cannot be saved, and keeps the choice enabled', async () => {
    const { app } = await openTeachingLesson();
    app.disk.faults.write = () => true;

    await pressControl('button', /Air/, getQuestion(1));

    expect(screen.getByText(/save/i)).toBeOnTheScreen();
    expect(getQuestion(1).getByRole('button', { name: /Air/ })).toBeEnabled();
  });
});

describe('score', () => {
  it.each([
    [[], '4 questions to try', 'cutout-learnerThinking'],
    [[[1], [0, 1], [1]], '2 of 4', 'cutout-learnerCheering'],
    [[[1], [1], [1], [1]], '4 of 4', 'burst'],
  ])('after the answers %j, reads "%s" beside %s', async (answers, expectedText, expectedTestId) => {
    await openTeachingLesson(...answers);

    expect(getScore().getByText(expectedText)).toBeOnTheScreen();
    expect(getScore().getByTestId(expectedTestId, INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it('is absent from a lesson without questions', async () => {
    await openLesson();

    expect(screen.queryByTestId('lesson-score')).toBeNull();
  });

  it.each([
    [/Missed/, 'comic-panel-7'],
    [/Skipped/, 'section-question-2'],
  ])('leads from the %s row to %s', async (name, expectedTestId) => {
    await openTeachingLesson([1], [], [0], [1]);

    await pressControl('button', name);

    expect(screen.getByTestId(expectedTestId)).toBeOnTheScreen();
  });

  it('starts over after "Read again"', async () => {
    await openTeachingLesson([1], [0]);

    await pressControl('button', 'Read again');

    expect(getScore().getByText('4 questions to try')).toBeOnTheScreen();
  });
});

describe('a formula in a caption', () => {
  async function openCaption(query = '') {
    const { app, lessonId } = await launchWithChangedLesson((content) => ({
      ...content,
      panels: content.panels.with(0, { ...content.panels[0]!, caption: 'Solve 2x + 1 = 7 first.' }),
    }));
    await renderViewer(app, lessonId, query);
  }

  it('has no-break spaces', async () => {
    await openCaption();

    expect(screen.getByText(/^Solve/, INCLUDE_HIDDEN).children.join('')).toBe(
      'Solve 2x\u00A0+\u00A01\u00A0=\u00A07 first.',
    );
  });

  it('is marked by a search with plain spaces', async () => {
    await openCaption(`?query=${encodeURIComponent('1 = 7')}`);

    expect(screen.getByTestId('marked-text', INCLUDE_HIDDEN)).toHaveTextContent('1 = 7');
  });
});

async function openSummary(...changes: Parameters<typeof launchWithChangedLesson>) {
  const { app, lessonId } = await launchWithChangedLesson(...changes);
  await renderViewer(app, lessonId, '?mode=summary');
}

describe('Summary', () => {
  it('omits the parts that a lesson lacks', async () => {
    await openSummary((content) => content);

    expect(screen.getByRole('heading', { name: 'Chapters' })).toBeOnTheScreen();
    expect(screen.queryByText(/Check your notes|Key terms|Figures|Not covered/)).toBeNull();
  });

  it('reads a figure as its title and narration, without the guide’s comment', async () => {
    await openSummary(addFigureToFirstPanel);

    expect(screen.getByLabelText('Who found it Priestley came first.')).toBeOnTheScreen();
    expect(screen.queryByText(TIMELINE_FIGURE.guideComment)).toBeNull();
  });

  it('cites the slides of a topic that is not covered', async () => {
    const omittedTopics = [{ topic: 'Limiting factors', sourcePages: [12, 13] }];

    await openSummary((content) => ({ ...content, omittedTopics }), {
      sourceName: 'Plants.pptx',
      sourceFormat: 'pptx',
    });

    expect(screen.getByText('Slides 12–13')).toBeOnTheScreen();
  });

  it('shows the continuation instead of a summary that is not written', async () => {
    await openSummary(truncateContent, { status: 'interrupted' });

    expect(screen.getByTestId('comic-continuation')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit summary' })).toBeNull();
  });
});
