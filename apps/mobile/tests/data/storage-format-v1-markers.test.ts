import storedValues from '@tests/fixtures/storage-v1/values.json';
import { createFakeDisk } from '@tests/support/fake-disk';
import { getRecord, launchApp } from '@tests/support/test-app';

/** It has 7 panels. */
const LESSON_ID = 'b870d3ab-da5c-45fb-9f22-405e3a33669b';
const RECORD_KEY = `lesson:${LESSON_ID}:record`;

function createDiskWithMarker(markerType: string) {
  const values = new Map(Object.entries(storedValues));
  values.set(`lesson:${LESSON_ID}:${markerType}`, JSON.stringify({ schemaVersion: 1, value: null }));
  return createFakeDisk({ values, files: new Map() });
}

it('finishes a deletion that format 1 began', async () => {
  const disk = createDiskWithMarker('tombstone');

  await launchApp({ disk });

  expect([...disk.values.keys()].filter((key) => key.includes(LESSON_ID))).toEqual([]);
});

it('finds content that format 1 saved just before a kill', async () => {
  const disk = createDiskWithMarker('dirty');
  const { value } = JSON.parse(disk.values.get(RECORD_KEY)!);
  disk.values.set(RECORD_KEY, JSON.stringify({ schemaVersion: 1, value: { ...value, panelCount: 0 } }));

  const app = await launchApp({ disk });

  expect(getRecord(app, LESSON_ID)).toMatchObject({ isContentComplete: true, panelCount: 7 });
});
