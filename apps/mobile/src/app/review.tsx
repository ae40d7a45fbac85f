import { DueReview } from '@/components/flashcards/due-review';

export default function ReviewScreen() {
  return <DueReview />;
}
