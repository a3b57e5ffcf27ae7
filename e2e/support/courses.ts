import type { Locator, Page } from '@playwright/test';

import type { DevCourse } from '../../dev/mobile/courses';
import { getHole, type Account } from './server';

/** The id of any published course, mapped or not. */
export async function findCourseId({ api }: Account, name: string): Promise<string> {
  const [course] = (await api.get('/courses', { query: { text: name } })).items;
  if (!course) throw new Error(`No course is named ${name}`);
  return course.id;
}

export function listCourseRows(page: Page): Locator {
  return page.getByRole('button', { name: /GPS maps|Score only/ });
}

export function getCourseRow(page: Page, name: string): Locator {
  return listCourseRows(page).filter({ hasText: name });
}

export function getGreenPath(course: DevCourse, number: number): string {
  const hole = getHole(course, number);
  return `/course/${course.id}/green?layoutId=${hole.layoutId}&holeNumber=${hole.number}`;
}
