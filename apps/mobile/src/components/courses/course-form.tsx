import { addWeeks } from 'date-fns/addWeeks';
import Calendar from 'lucide-react-native/icons/calendar';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { FormModal } from '@/components/ui/form-modal';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { Transition } from '@/components/ui/transition';
import { type Course, type CourseFields, MAX_COURSE_NAME_LENGTH } from '@/data/courses/course-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatIsoDate } from '@/lib/calendar-date';
import { formatWeekdayDate } from '@/lib/format';
import { preventLineBreaks } from '@/lib/text';

import { describeExamDistance } from './exam-descriptions';
import { MonthCalendar } from './month-calendar';

export function suggestExamDate(now: Date): string {
  return formatIsoDate(addWeeks(now, 1));
}

interface CourseFormProps {
  title: string;
  saveLabel?: string;
  initialFields: CourseFields;
  onSave: (fields: CourseFields) => Promise<void>;
  onClose: () => void;
}

function CourseForm({ initialFields, onSave, ...formProps }: CourseFormProps) {
  const now = useCurrentTime();
  const [hasExam, setHasExam] = useState(initialFields.examDate !== null);
  const [selectedDate, setSelectedDate] = useState(initialFields.examDate ?? suggestExamDate(now));
  const examDate = hasExam ? selectedDate : null;
  const dateDescription = `${formatWeekdayDate(selectedDate, now, 'long')} · ${preventLineBreaks(describeExamDistance(selectedDate, now))}`;

  function switchExam(isOn: boolean): void {
    Keyboard.dismiss();
    setHasExam(isOn);
  }

  return (
    <FormModal
      {...formProps}
      fields={[
        {
          name: 'name',
          label: 'Name',
          placeholder: 'Such as Biology 101',
          initialValue: initialFields.name,
          maxCharacterCount: MAX_COURSE_NAME_LENGTH,
        },
      ]}
      autoFocus={initialFields.name === ''}
      hasChildChanges={examDate !== initialFields.examDate}
      onSave={({ name }) => onSave({ name, examDate })}
    >
      <ListGroup
        dividerInset={0}
        footnote={`You’ll get a short plan for each day${hasExam ? ' until then' : ''}.`}
      >
        <SwitchRow
          label="Exam date"
          description={hasExam ? dateDescription : 'Optional'}
          icon={Calendar}
          isOn={hasExam}
          onChange={switchExam}
        />
        {hasExam && (
          <Transition hiddenScale={0.96}>
            <MonthCalendar selectedDate={selectedDate} now={now} onSelect={setSelectedDate} />
          </Transition>
        )}
      </ListGroup>
    </FormModal>
  );
}

interface NewCourseFormProps {
  /** Called after `onClose`, if a course was saved. */
  onCreate: (course: Course) => void;
  onClose: () => void;
}

export function NewCourseForm({ onCreate, onClose }: NewCourseFormProps) {
  const { courses } = useAppData();
  const createdCourse = useRef<Course>(null);

  async function createCourse(fields: CourseFields): Promise<void> {
    createdCourse.current = await courses.createCourse(fields);
  }

  function handleClose(): void {
    onClose();
    if (createdCourse.current) onCreate(createdCourse.current);
  }

  return (
    <CourseForm
      title="New course"
      saveLabel="Create course"
      initialFields={{ name: '', examDate: null }}
      onSave={createCourse}
      onClose={handleClose}
    />
  );
}

export function EditCourseForm({ course, onClose }: { course: Course; onClose: () => void }) {
  const { courses } = useAppData();
  return (
    <CourseForm
      title="Edit course"
      initialFields={course}
      onSave={(fields) => courses.editCourse(course.id, fields)}
      onClose={onClose}
    />
  );
}
