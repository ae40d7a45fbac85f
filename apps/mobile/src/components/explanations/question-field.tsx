import { useValue } from '@legendapp/state/react';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { type ExplanationSubject, getSubjectKey } from '@/data/explanations/explanation-subject';
import { MAX_QUESTION_LENGTH } from '@/data/lessons/explanation-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { countCharacters } from '@/lib/text';

import { useExplanationGeneration } from './use-explanation-generation';

const MIN_LENGTH_WITH_COUNTER = MAX_QUESTION_LENGTH - 50;

export function QuestionField({ subject }: { subject: ExplanationSubject }) {
  const { explanations } = useAppData();
  const { surfaceInset } = useColors();
  const { isLargeText } = usePageMetrics();
  const isOnline = useIsOnline();
  const generation = useExplanationGeneration(subject);
  const text = useValue(() => explanations.typedQuestions$[getSubjectKey(subject)]?.get()) ?? '';
  const question = text.trim();
  const length = countCharacters(question);
  const isRunning = generation?.status === 'running';
  const canSend = isOnline && !isRunning && length > 0 && length <= MAX_QUESTION_LENGTH;

  function sendQuestion(): void {
    if (!canSend) return;
    Keyboard.dismiss();
    void explanations.generateExplanation(subject, { mode: 'question', question });
  }

  return (
    <TextField
      label="Your question"
      isLabelHidden
      placeholder={isLargeText ? 'Ask anything' : 'Ask anything about it'}
      // The pending card shows a sent question. It returns here after an error or Cancel.
      value={isRunning && generation.query.question === question ? '' : text}
      readOnly={isRunning}
      maxCharacterCount={length >= MIN_LENGTH_WITH_COUNTER ? MAX_QUESTION_LENGTH : undefined}
      multiline
      enterKeyHint="send"
      submitBehavior="submit"
      onChangeText={(newText) => explanations.setTypedQuestion(subject, newText)}
      onSubmitEditing={sendQuestion}
      trailing={
        <IconButton
          icon={ArrowUp}
          label="Send question"
          variant="primary"
          size={36}
          disabled={!canSend}
          onPress={sendQuestion}
          style={!canSend && { backgroundColor: surfaceInset }}
        />
      }
    />
  );
}
