import { act, screen } from '@testing-library/react-native';

import * as continueReadingBanner from '@/components/library/continue-reading-banner';
import * as lessonRow from '@/components/library/lesson-row';
import * as libraryList from '@/components/library/library-list';
import * as tintedCard from '@/components/ui/tinted-card';
import { deferResponses, IMAGE_BYTES } from '@tests/support/fake-api-client';
import { renderApp } from '@tests/support/render-app';
import { generateLesson, launchApp } from '@tests/support/test-app';

const renderRow = jest.spyOn(lessonRow, 'LessonRow');
const renderList = jest.spyOn(libraryList, 'LibraryList');
const renderBanner = jest.spyOn(continueReadingBanner, 'ContinueReadingBanner');
const renderCourseCard = jest.spyOn(tintedCard, 'TintedCard');

it('renders only the row of the lesson whose panel was drawn', async () => {
  const app = await launchApp();
  await app.data.lessons.saveReadingPosition(await generateLesson(app), 3);
  const imageResponses = deferResponses(app.api.generateImage);
  const lessonId = await generateLesson(app);
  const course = await app.data.courses.createCourse({ name: 'Biology 101', examDate: null });
  await app.data.courses.moveLessons([lessonId], course.id);
  await renderApp(app);
  await screen.findByText('Reading · Panel 4 of 12');
  jest.clearAllMocks();

  await act(() => imageResponses[0]?.resolve(IMAGE_BYTES));
  await screen.findByText('Drawing panels · 1/12');

  expect(renderRow.mock.calls.map(([props]) => props.lessonId)).toEqual([lessonId]);
  expect(renderList).not.toHaveBeenCalled();
  expect(renderBanner).not.toHaveBeenCalled();
  expect(renderCourseCard).not.toHaveBeenCalled();
});
