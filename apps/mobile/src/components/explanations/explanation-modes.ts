import Feather from 'lucide-react-native/icons/feather';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';

export const EXPLANATION_MODES = {
  simpler: { icon: Feather, label: 'Simpler' },
  example: { icon: Lightbulb, label: 'An example' },
  step_by_step: { icon: ListOrdered, label: 'Step by step' },
  question: { icon: MessageCircleQuestionMark, label: 'Your question' },
};
