// Prints the results as JSON. It runs as a process of its own, because a Jest test cannot change the time zone.
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { FSRS6_DEFAULT_WEIGHTS, FSRS6Model } from 'ts-fsrs/models/fsrs-6';

import type { Course } from '@/data/courses/course-schemas';
import { computeDailyPlan } from '@/data/courses/daily-plan';
import { getRemainingWork, listPlanCards } from '@/data/courses/remaining-work';
import { scheduleCard } from '@/data/flashcards/scheduler';
import { createLessonRecord } from '@/data/generation/lesson-creation';
import { trackDeckActivity } from '@/data/lessons/deck-activity';
import type { Flashcard } from '@/data/lessons/deck-schemas';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { deriveRecord } from '@/data/lessons/lesson-summary';
import { countStudyDays, getStudyDate, getStudyDayStart } from '@/lib/study-day';
import { sumValues } from '@/lib/sum';

/** A date on which each zone's offset changes, if it does. */
const TRANSITION_DATES = {
  'America/Los_Angeles': '2027-03-14',
  'America/Santiago': '2027-09-05',
  'Europe/Berlin': '2027-10-31',
  'Asia/Kathmandu': '2027-06-01',
  'Australia/Lord_Howe': '2027-10-03',
};
const MAX_DAY_COUNT = 60;
/** A course of up to this length runs in every zone, and a longer one in a single zone. */
const MAX_SHORT_DAY_COUNT = 10;
const MISS_PROBABILITIES = [0, 0.2, 0.5, 0.8, 1];
const SECONDS_PER_CARD = 20;

const model = FSRS6Model.create({
  config: { weights: FSRS6_DEFAULT_WEIGHTS, enableShortTerm: true, numRelearningSteps: 1 },
});

let randomState = 1;

/** The Park-Miller generator. */
function getRandomFraction(): number {
  randomState = (randomState * 48_271) % 2_147_483_647;
  return randomState / 2_147_483_647;
}

function getRandomInteger(min: number, max: number): number {
  return min + Math.floor(getRandomFraction() * (max - min + 1));
}

interface Lesson {
  record: LessonRecord;
  cards: Flashcard[];
}

function saveCards(lesson: Lesson, cards: Flashcard[], now: Date): void {
  const record = deriveRecord({ record: lesson.record, deck: { id: 'deck', cards, savedPass: null } });
  lesson.record = trackDeckActivity(lesson.record, record, now);
  lesson.cards = cards;
}

function generateCards(lesson: Lesson, now: Date): void {
  const cards = Array.from(
    { length: 10 * getRandomInteger(1, 3) },
    (_, order) => ({ lessonId: lesson.record.id, order, schedule: null }) as Flashcard,
  );
  saveCards(lesson, cards, now);
}

/** Half of the lessons start without cards. */
function createLesson(lessonIndex: number, creationTime: Date): Lesson {
  const newLesson = { source: { type: 'prompt', text: 'Cells' }, themeId: 'pirates', focus: null } as const;
  const record = { ...createLessonRecord(String(lessonIndex), newLesson), isContentComplete: true };
  const lesson = { record, cards: [] };
  if (getRandomFraction() < 0.5) generateCards(lesson, creationTime);
  return lesson;
}

function predictRecall({ schedule }: Flashcard, time: Date): number {
  return schedule ? model.forgettingCurve(schedule, countStudyDays(schedule.lastReviewedAt, time)) : 0;
}

/** The learner knows four of five new cards, and recalls the others as the model predicts. */
function answerCard(card: Flashcard, now: Date): Flashcard {
  const isKnown = card.schedule ? getRandomFraction() < predictRecall(card, now) : card.order % 5 !== 0;
  return scheduleCard(card, isKnown ? 'known' : 'again', now);
}

/** Does the work that the plan lists at `startTime`, without retrying any card. Returns true if none remains. */
function followPlan(course: Course, lessons: Lesson[], startTime: Date): boolean {
  let now = startTime;
  const getLesson = (lessonId: string) => lessons[Number(lessonId)]!;
  const getPlan = () =>
    computeDailyPlan(
      course,
      lessons.map((lesson) => lesson.record),
      now,
    );

  function practiceCards(cards: Flashcard[]): void {
    for (const lessonId of new Set(cards.map((card) => card.lessonId))) {
      const lesson = getLesson(lessonId);
      const answeredCards = lesson.cards.map((card) => {
        if (!cards.includes(card)) return card;
        now = addSeconds(now, SECONDS_PER_CARD);
        return answerCard(card, now);
      });
      saveCards(lesson, answeredCards, now);
    }
  }

  const plan = getPlan();
  for (const { lessonId } of plan.readingSteps) getLesson(lessonId).record.finishedAt = now.toISOString();
  practiceCards(listPlanCards(plan, (lessonId) => getLesson(lessonId).cards));
  for (const [stepIndex, { lessonId }] of plan.deckSteps.entries()) {
    generateCards(getLesson(lessonId), now);
    practiceCards(getLesson(lessonId).cards.slice(0, getPlan().deckSteps[stepIndex]!.remainingCount));
  }
  return getRemainingWork(getPlan()).isEmpty;
}

function simulateCourse(transitionDate: string, dayCount: number) {
  const firstDay = getStudyDayStart(`${transitionDate}T12:00`, -getRandomInteger(0, dayCount));
  const examDay = getStudyDayStart(firstDay, dayCount);
  const course = { id: 'course', name: 'Biology', examDate: getStudyDate(examDay), quotaOverride: null };
  const lessons = Array.from({ length: getRandomInteger(1, 12) }, (_, lessonIndex) =>
    createLesson(lessonIndex, getStudyDayStart(firstDay, -1)),
  );
  const missProbability = MISS_PROBABILITIES[getRandomInteger(0, MISS_PROBABILITIES.length - 1)]!;
  let grownPlanCount = 0;

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    if (dayIndex < dayCount - 1 && getRandomFraction() < missProbability) continue;
    // From 04:00 to half past midnight.
    const startTime = addMinutes(getStudyDayStart(firstDay, dayIndex), getRandomInteger(0, 1_230));
    if (!followPlan(course, lessons, startTime)) grownPlanCount += 1;
  }

  const cards = lessons.flatMap((lesson) => lesson.cards);
  return {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    dayCount,
    lessonCount: lessons.length,
    missProbability,
    grownPlanCount,
    isEveryLessonRead: lessons.every(({ record }) => record.finishedAt !== null),
    isEveryCardSeen:
      lessons.every((lesson) => lesson.cards.length > 0) && cards.every((card) => card.schedule),
    meanRecall: sumValues(cards, (card) => predictRecall(card, examDay)) / cards.length,
  };
}

export type SimulationResult = ReturnType<typeof simulateCourse>;

const results = Object.entries(TRANSITION_DATES).flatMap(([timeZone, transitionDate], zoneIndex, zones) => {
  process.env.TZ = timeZone;
  return Array.from({ length: MAX_DAY_COUNT }, (_, dayIndex) => dayIndex + 1)
    .filter((dayCount) => dayCount <= MAX_SHORT_DAY_COUNT || dayCount % zones.length === zoneIndex)
    .map((dayCount) => simulateCourse(transitionDate, dayCount));
});
process.stdout.write(JSON.stringify(results));
