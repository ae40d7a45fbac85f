import { expect, type Locator, type Page } from '@playwright/test';

type ResultLabel = 'Known' | 'Again';

/** The Flashcards, Review or Practice screen. */
export class StudyDeck {
  readonly screen: Locator;

  constructor(
    private readonly page: Page,
    testId: 'flashcards-screen' | 'review-screen' | 'practice-screen' = 'flashcards-screen',
  ) {
    this.screen = page.getByTestId(testId);
  }

  getButton(name: string): Locator {
    return this.screen.getByRole('button', { name, exact: true });
  }

  getTitle(): Locator {
    return this.screen.getByRole('heading').first();
  }

  /** Flips and marks one card per label, and waits for each to leave. */
  async markCards(labels: ResultLabel[]): Promise<void> {
    for (const label of labels) {
      await this.getButton('Show answer').tap();
      await this.getButton(label).tap();
      await expect(this.getButton(label)).toBeHidden();
    }
  }

  async selectMenuAction(name: string): Promise<void> {
    await this.getButton('Flashcard options').tap();
    await this.page.getByRole('dialog').getByRole('button', { name }).tap();
  }
}

/** Returns 10 labels: Again at `againIndexes`, and Known elsewhere. */
export function createResultLabels(againIndexes: number[]): ResultLabel[] {
  return Array.from({ length: 10 }, (_, index) => (againIndexes.includes(index) ? 'Again' : 'Known'));
}

/** Starts on the All cards screen. */
export async function addCard(page: Page, question: string, answer: string): Promise<void> {
  await page.getByRole('button', { name: 'Add card' }).tap();
  await page.getByRole('textbox', { name: 'Question' }).fill(question);
  await page.getByRole('textbox', { name: 'Answer' }).fill(answer);
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}
