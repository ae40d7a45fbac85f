import { getCards } from '@/data/lessons/deck-schemas';
import { createLessonRepository, type LessonRepository } from '@/data/lessons/lesson-repository';
import { createTaskRegistry } from '@/data/lessons/task-registry';
import { createStorage } from '@/data/storage/storage';
import { createFakeDisk, type FakeDisk } from '@tests/support/fake-disk';
import { generateLesson, launchApp } from '@tests/support/test-app';
import { launchWithDeck } from '@tests/support/test-decks';

const EDITED_TEXT = 'Edited';

async function openRepository(disk: FakeDisk) {
  const repository = createLessonRepository(createStorage(disk), createTaskRegistry());
  await repository.loadLibrary();
  return repository;
}

function editAllValues(repository: LessonRepository, lessonId: string) {
  return repository.updateLesson(lessonId, async () => ({
    record: { focus: EDITED_TEXT },
    content: { ...(await repository.loadContent(lessonId)), summary: EDITED_TEXT },
    deck: {
      id: 'deck',
      savedPass: null,
      cards: getCards(await repository.loadDeck(lessonId)).map((card) => ({ ...card, hint: EDITED_TEXT })),
    },
  }));
}

async function countEditedValues(disk: FakeDisk, lessonId: string) {
  const repository = await openRepository(disk);
  const { summary } = await repository.loadContent(lessonId);
  const [card] = getCards(await repository.loadDeck(lessonId));
  return [repository.getRecord(lessonId).focus, summary, card?.hint].filter((text) => text === EDITED_TEXT)
    .length;
}

it('keeps an update of record, content and deck whole when it is killed after any write', async () => {
  const { app, lessonId } = await launchWithDeck();
  const repository = await openRepository(app.disk);

  const snapshots = await app.disk.recordSnapshots(() => editAllValues(repository, lessonId));

  const counts = await Promise.all(
    snapshots.map((snapshot) => countEditedValues(createFakeDisk(snapshot), lessonId)),
  );
  expect(new Set(counts)).toEqual(new Set([3]));
});

describe('an update whose journal is committed just before the disk is full', () => {
  async function commitOnFullDisk() {
    const { app, lessonId } = await launchWithDeck();
    const repository = await openRepository(app.disk);
    app.disk.faults.write = (key) => !key.endsWith(':dirty');
    await editAllValues(repository, lessonId);
    return { disk: app.disk, repository, lessonId };
  }

  it('is read by a launch on the full disk', async () => {
    const { disk, lessonId } = await commitOnFullDisk();

    expect(await countEditedValues(disk, lessonId)).toBe(3);
  });

  it('survives the next update', async () => {
    const { disk, repository, lessonId } = await commitOnFullDisk();
    delete disk.faults.write;

    await repository.updateRecord(lessonId, { lastPanelIndex: 1 });

    expect(await countEditedValues(disk, lessonId)).toBe(3);
  });
});

it('keeps the files of a lesson that is generated during Delete all', async () => {
  const app = await launchApp();
  await generateLesson(app);

  await Promise.all([app.data.lessons.deleteAllLessons(), generateLesson(app)]);

  expect(app.disk.files.size).toBe(12);
});

it('clears the image cache with Delete all', async () => {
  const app = await launchApp();

  await app.data.lessons.deleteAllLessons();

  expect(app.services.clearImageCache).toHaveBeenCalledTimes(1);
});
