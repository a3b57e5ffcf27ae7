import vectors from '../../../test-vectors/boundary.json';
import { isOnCourse, type CourseArea } from './boundary';

const courses = vectors.courses as Record<string, CourseArea>;

describe('isOnCourse', () => {
  it.each(vectors.cases)('is $expected $name', ({ course, position, expected }) => {
    expect(isOnCourse(position, courses[course]!)).toBe(expected);
  });
});
