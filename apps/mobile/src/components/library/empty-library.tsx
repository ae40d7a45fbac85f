import Plus from 'lucide-react-native/icons/plus';

import { SampleCovers } from '@/components/samples/sample-covers';
import { SampleShelf } from '@/components/samples/sample-shelf';
import { Button } from '@/components/ui/button';
import { MessageBlock } from '@/components/ui/message-block';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsNarrow } from '@/hooks/use-is-narrow';

export function EmptyLibrary() {
  const { goToCreate } = useAppNavigation();
  const isNarrow = useIsNarrow();
  return (
    <>
      <MessageBlock
        title="No lessons yet"
        titleVariant="title1"
        message="Upload your notes or ask a question, and get a comic that explains it step by step."
        illustration={!isNarrow && <SampleCovers />}
      >
        <Button label="Create a lesson" icon={Plus} onPress={goToCreate} />
      </MessageBlock>
      {isNarrow && <SampleShelf />}
    </>
  );
}
