import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { Button, type ButtonProps } from '@/components/ui/button';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import type { ExplanationGeneration } from '@/data/explanations/explanation-store';
import type { ExplanationSubject } from '@/data/explanations/explanation-subject';

import { EXPLANATION_MODES } from './explanation-modes';
import { useExplanationGeneration } from './use-explanation-generation';

function describeButton(generation: ExplanationGeneration | undefined) {
  if (!generation) return { icon: EXPLANATION_MODES.question.icon, label: 'Explain' };
  if (generation.status === 'running') return { icon: Hourglass, label: 'Explaining…' };
  return { icon: CircleAlert, label: describeErrorCode(generation.errorCode).label };
}

interface ExplainButtonProps extends Omit<ButtonProps, 'label'> {
  subject: ExplanationSubject;
  /** Completes the accessible name, for example "panel 3". */
  subjectName: string;
}

/** Also shows the state of a request whose sheet was closed. */
export function ExplainButton({ subject, subjectName, ...buttonProps }: ExplainButtonProps) {
  const { icon, label } = describeButton(useExplanationGeneration(subject));
  return (
    <Button
      variant="tonal"
      icon={icon}
      label={label}
      aria-label={`${label} ${subjectName}`}
      {...buttonProps}
    />
  );
}
