import type { DevCourse } from '../../dev/mobile/courses';
import { getHole } from './server';

export function getGreenPath(course: DevCourse, number: number): string {
  const hole = getHole(course, number);
  return `/course/${course.id}/green?layoutId=${hole.layoutId}&holeNumber=${hole.number}`;
}
