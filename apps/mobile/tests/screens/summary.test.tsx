import { screen } from '@testing-library/react-native';

import {
  addFigureToFirstPanel,
  launchWithChangedLesson,
  TIMELINE_FIGURE,
  truncateContent,
} from '@tests/support/stored-lesson';
import { renderViewer } from '@tests/support/viewer-screen';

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
