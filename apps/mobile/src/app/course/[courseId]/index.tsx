import { CourseBoundary } from '@/components/course-screen/course-boundary';
import { CourseView } from '@/components/course-screen/course-view';

export default function CourseScreen() {
  return <CourseBoundary>{(course) => <CourseView key={course.id} course={course} />}</CourseBoundary>;
}
