import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { NewCourseForm } from './course-form';

export function NewCourseButton() {
  const { pushRoute } = useAppNavigation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  return (
    <>
      <IconButton icon={FolderPlus} label="New course" onPress={() => setIsFormOpen(true)} />
      {isFormOpen && (
        <NewCourseForm
          onCreate={({ id }) => pushRoute(`/course/${id}`)}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}
