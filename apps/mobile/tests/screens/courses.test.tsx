import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { estimateReadingMinutes } from '@/data/lessons/lesson-outline';
import { markCards } from '@tests/support/flashcards-screen';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { generateLesson, getRecord, launchApp, relaunchApp } from '@tests/support/test-app';
import { completePlan, getCourse, launchWithCourse } from '@tests/support/test-courses';

async function renderCourse(options?: Parameters<typeof launchWithCourse>[0]) {
  const launch = await launchWithCourse({ lessonCount: 2, ...options });
  await renderApp(launch.app, `/course/${launch.course.id}`);
  await screen.findByTestId('course-screen');
  return launch;
}

describe('a Library row', () => {
  it('moves its lesson into the first course through the form', async () => {
    const app = await launchApp();
    const lessonId = await generateLesson(app);
    await renderApp(app);

    await pressButton(/More actions/);
    await pressButton('Move to course');
    await fireEvent.changeText(await screen.findByLabelText('Name'), 'Biology 101');
    await pressButton('Create course');

    expect(await screen.findByText('Moved to Biology 101')).toBeOnTheScreen();
    expect(getRecord(app, lessonId)?.courseId).toBe(getCourse(app).id);
  });
});

describe('the course screen', () => {
  it('gives a lesson the reading minutes of the viewer', async () => {
    const { app, course, firstLessonId } = await launchWithCourse({ lessonCount: 1 });
    const expectedMinutes = estimateReadingMinutes(
      (await app.data.lessons.loadContent(firstLessonId)).panels,
    );

    await renderApp(await relaunchApp(app), `/course/${course.id}`);

    expect(await screen.findByLabelText(`Lecture 1, ${expectedMinutes} min`)).toBeOnTheScreen();
  });

  it('is where the deck of Make flashcards ends', async () => {
    const { app } = await renderCourse({ hasCards: false });
    await act(() => completePlan(app));
    await pressButton('Make flashcards');
    await pressButton('Generate flashcards');
    await markCards(Array(10).fill('Known'));

    await pressButton('Back to course');

    expect(await screen.findByText('You’re done for today!')).toBeOnTheScreen();
  });

  it('skips Make flashcards while offline', async () => {
    const { app } = await renderCourse({ hasCards: false });
    await act(() => completePlan(app));
    await screen.findByRole('button', { name: 'Make flashcards' });

    await act(() => app.services.systemMonitor.setOnline(false));

    expect(screen.getByText('You’re done for today!')).toBeOnTheScreen();
  });

  it('practices every card with Practice everything', async () => {
    await renderCourse();

    await pressButton(/Practice everything/);

    expect(await screen.findByText('Card 1 of 20')).toBeOnTheScreen();
  });

  it('plans again after the exam date is changed', async () => {
    await renderCourse();

    await pressButton('Course options');
    await pressButton('Edit course');
    await fireEvent.press(await screen.findByRole('radio', { name: 'Wednesday, April 14' }));
    await pressButton('Save');

    expect(await screen.findByText('Read 2 lessons, practice 20 cards')).toBeOnTheScreen();
  });

  it('adds only the next lesson to the course after Create a lesson', async () => {
    const { app, course } = await renderCourse({ lessonCount: 0 });

    await pressButton('Create a lesson');
    await screen.findByText('This lesson joins Biology 101');
    const lessonIds = [await act(() => generateLesson(app)), await act(() => generateLesson(app))];

    expect(lessonIds.map((lessonId) => getRecord(app, lessonId)?.courseId)).toEqual([course.id, null]);
  });

  it('keeps the selection when adding lessons fails', async () => {
    const { app } = await renderCourse({ lessonCount: 0 });
    await act(() => generateLesson(app));
    app.disk.faults.write = () => true;

    await pressButton('Add from Library');
    await fireEvent.press(await screen.findByRole('checkbox'));
    await pressButton('Add 1 lesson');

    expect(await screen.findByText('Couldn’t add every lesson')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).toBeChecked();
  });

  it('removes the course from the Library when it is deleted', async () => {
    await renderCourse();

    await pressButton('Course options');
    await pressButton('Delete course');
    await pressButton('Delete');

    expect(await screen.findByText('Course deleted')).toBeOnTheScreen();
    expect(screen.queryByTestId('course-card')).toBeNull();
  });
});

it('steps the reminder time only while its button is held', async () => {
  const app = await launchApp();
  await app.data.reminders.enableReminder();
  await renderApp(app, '/settings');
  const button = await screen.findByRole('button', { name: 'Remind me later' });

  await fireEvent(button, 'longPress');
  await act(() => jest.advanceTimersByTimeAsync(500));
  await fireEvent(button, 'pressOut');
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(screen.getByText(/^9:00\sPM$/)).toBeOnTheScreen();
});

it('returns to the Library from a review that a reminder opened above a course', async () => {
  await renderCourse();
  await act(() => router.push('/review'));

  await pressButton('Back to Library');

  expect(await screen.findByTestId('course-card')).toBeOnTheScreen();
  expect(screen.queryByTestId('course-screen')).toBeNull();
});
