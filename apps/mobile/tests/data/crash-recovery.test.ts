import { listAcceptedPaths } from '@/data/draft/draft-files';
import { countParts, deferResponses, IMAGE_BYTES, sendParts } from '@tests/support/fake-api-client';
import { createFakeDisk, type DiskSnapshot } from '@tests/support/fake-disk';
import { createSampleResponse } from '@tests/support/sample-response';
import {
  getImagePath,
  generateLesson,
  getRecord,
  launchApp,
  listRequestedPanelIndexes,
  loadPanel,
  PDF_FILE,
  relaunchApp,
  type TestApp,
} from '@tests/support/test-app';
import { getDraft } from '@tests/support/test-draft';

/** Launches one app on each snapshot. */
async function launchSnapshots(snapshots: DiskSnapshot[]) {
  expect(snapshots.length).toBeGreaterThan(3);
  return Promise.all(snapshots.map((snapshot) => launchApp({ disk: createFakeDisk(snapshot) })));
}

function findLessonId(app: TestApp) {
  return app.data.lessons.lessonIds$.peek()[0];
}

async function loadPanels(app: TestApp, lessonId: string) {
  return getRecord(app, lessonId)?.panelCount ? (await app.data.lessons.loadContent(lessonId)).panels : [];
}

async function listReferencedPaths(app: TestApp) {
  const lessonId = findLessonId(app);
  const draftPaths = listAcceptedPaths(getDraft(app));
  if (!lessonId) return new Set(draftPaths);
  const panels = await loadPanels(app, lessonId);
  const sourcePaths = getRecord(app, lessonId)?.status === 'ready' ? [] : [`lessons/${lessonId}/source`];
  return new Set([
    ...draftPaths,
    ...sourcePaths,
    ...panels.filter((panel) => panel.imageName).map(getImagePath),
  ]);
}

describe('killed after any write of a generation', () => {
  async function launchAfterEachWrite() {
    const app = await launchApp();
    app.api.generateLesson.mockImplementation(async () => {
      sendParts(app.api);
      return createSampleResponse();
    });
    return launchSnapshots(await app.disk.recordSnapshots(() => generateLesson(app, { file: PDF_FILE })));
  }

  it('leaves no orphaned file', async () => {
    for (const app of await launchAfterEachWrite()) {
      expect(new Set(app.disk.files.keys())).toEqual(await listReferencedPaths(app));
    }
  });

  it('leaves no key of a lesson that is gone', async () => {
    const emptyApps = (await launchAfterEachWrite()).filter((app) => !findLessonId(app));

    expect(new Set(emptyApps.flatMap((app) => [...app.disk.values.keys()]))).toEqual(new Set(['draft']));
  });

  describe('Resume', () => {
    async function resumeLesson(app: TestApp) {
      const lessonId = findLessonId(app)!;
      const savedContent = await app.data.lessons.loadContent(lessonId);
      await app.data.generator.resumeLesson(lessonId);
      const lessonRequests = app.api.generateLesson.mock.calls.map(([request]) => request);
      return { app, lessonId, savedContent, lessonRequests, panelIndexes: listRequestedPanelIndexes(app) };
    }
    let results: Awaited<ReturnType<typeof resumeLesson>>[];

    beforeAll(async () => {
      results = await Promise.all((await launchAfterEachWrite()).filter(findLessonId).map(resumeLesson));
    });

    it('ends in a lesson with 12 complete images', () => {
      for (const { app, lessonId } of results) {
        expect(getRecord(app, lessonId)).toMatchObject({ status: 'ready', drawnPanelCount: 12 });
        const lessonFiles = [...app.disk.files].filter(([path]) => path.includes(lessonId));
        expect(lessonFiles.map(([, bytes]) => bytes)).toEqual(Array(12).fill(IMAGE_BYTES));
      }
    });

    it('starts from every count of saved panels', () => {
      expect(new Set(results.map(({ savedContent }) => savedContent.panels.length)).size).toBe(13);
    });

    it('sends every saved part instead of requesting it again', () => {
      for (const { savedContent, lessonRequests } of results.filter(
        (result) => !result.savedContent.summary,
      )) {
        const expectedCount = savedContent.generatedTitle ? countParts(savedContent) : 0;

        expect(lessonRequests.map((request) => countParts(request.partialLesson))).toEqual([expectedCount]);
      }
    });

    it('requests no complete content again', () => {
      const completeResults = results.filter(({ savedContent }) => savedContent.summary);

      expect(new Set(completeResults.map(({ lessonRequests }) => lessonRequests.length))).toEqual(
        new Set([0]),
      );
    });

    it('requests no done panel again', () => {
      for (const { savedContent, panelIndexes } of results) {
        const donePanels = savedContent.panels.filter((panel) => panel.imageStatus === 'done');

        expect(panelIndexes).toHaveLength(12 - donePanels.length);
      }
    });
  });
});

it('resends the whole file of a lesson that was killed before its content arrived', async () => {
  const killedApp = await launchApp();
  deferResponses(killedApp.api.generateLesson);
  const lessonId = await generateLesson(killedApp, { file: PDF_FILE });
  const app = await relaunchApp(killedApp);

  await app.data.generator.resumeLesson(lessonId);

  expect(app.api.generateLesson.mock.calls[0]?.[0].source).toEqual({
    type: 'file',
    mimeType: 'application/pdf',
    dataBase64: btoa(PDF_FILE.content),
  });
});

describe('killed after any write of a redraw', () => {
  const newBytes = Uint8Array.of(1, 2, 3, 4);

  async function launchAfterEachWrite() {
    const app = await launchApp();
    const panel = await loadPanel(app, await generateLesson(app), 0);
    app.api.generateImage.mockResolvedValue(newBytes);
    return launchSnapshots(await app.disk.recordSnapshots(() => app.data.generator.redrawPanel(panel)));
  }

  it('shows the complete old or new image in the panel and on the cover', async () => {
    for (const app of await launchAfterEachWrite()) {
      const panel = await loadPanel(app, findLessonId(app)!, 0);

      expect([IMAGE_BYTES, newBytes]).toContainEqual(app.disk.files.get(getImagePath(panel)));
      expect(getRecord(app, panel.lessonId)?.coverImageName).toBe(panel.imageName);
    }
  });

  it('leaves no orphaned file', async () => {
    for (const app of await launchAfterEachWrite()) {
      expect(new Set(app.disk.files.keys())).toEqual(await listReferencedPaths(app));
    }
  });
});

it('finishes a deletion that was killed after any write', async () => {
  const killedApp = await launchApp();
  const lessonId = await generateLesson(killedApp);

  const snapshots = await killedApp.disk.recordSnapshots(() => killedApp.data.lessons.deleteLesson(lessonId));

  for (const app of await launchSnapshots(snapshots)) {
    expect([
      ...app.data.lessons.lessonIds$.peek(),
      ...app.disk.values.keys(),
      ...app.disk.files.keys(),
    ]).toEqual([]);
  }
});

it('finishes a Delete all that was killed after any write', async () => {
  const killedApp = await launchApp();
  await generateLesson(killedApp);
  await generateLesson(killedApp);

  const snapshots = await killedApp.disk.recordSnapshots(killedApp.data.lessons.deleteAllLessons);

  for (const app of await launchSnapshots(snapshots)) {
    expect([...app.disk.values.keys(), ...app.disk.files.keys()]).toEqual([]);
  }
});
