import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { Button } from '@/components/ui/button';
import { MessageBlock } from '@/components/ui/message-block';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { useAppData } from '@/hooks/use-app-data';

export function LibraryReadError() {
  const { courses, lessons } = useAppData();
  const { message, advice } = describeErrorCode('storage_read_failed');

  function retryLoad(): void {
    void lessons.loadLibrary();
    void courses.loadCourses();
  }

  return (
    <MessageBlock isError icon={CircleAlert} title={message} message={advice}>
      <Button label="Try again" icon={RotateCw} onPress={retryLoad} />
    </MessageBlock>
  );
}
