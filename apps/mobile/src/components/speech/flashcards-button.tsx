import Layers from 'lucide-react-native/icons/layers';

import { Button } from '@/components/ui/button';
import { Transition } from '@/components/ui/transition';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** The next step after playback ends. It replaces the player, so that Back returns to the lesson. */
export function FlashcardsButton({ lessonId }: { lessonId: string }) {
  const { replaceRoute } = useAppNavigation();
  return (
    <Transition>
      <Button
        label="Practice with flashcards"
        icon={Layers}
        variant="tonal"
        size="medium"
        onPress={() => replaceRoute(`/lesson/${lessonId}/flashcards`)}
      />
    </Transition>
  );
}
