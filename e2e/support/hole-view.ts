import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Point } from '@/lib/golf/plane';
import { createProjection } from '@/lib/golf/projection';
import type { Position } from '@/lib/golf/types';

import { fetchCourses, type DevCourse, type DevHole } from '../../dev/mobile/courses';
import { runPythonOnServerData } from './python';
import { API_URL, getCourse, type Account } from './server';

const UPHILL_COURSE_NAME = 'Uphill Short Course';
const GESTURE_STEP_COUNT = 12;
const IMAGE_TIMEOUT_MS = 60_000;
const SETTLE_INTERVAL_MS = 300;

export async function getUphillCourse(): Promise<DevCourse> {
  const courses = await fetchCourses(API_URL);
  if (!courses.some(({ name }) => name === UPHILL_COURSE_NAME)) {
    await runPythonOnServerData([path.join(__dirname, 'create_uphill_course.py')]);
  }
  return getCourse(UPHILL_COURSE_NAME);
}

export async function publishPin(
  staff: Account,
  course: DevCourse,
  { layoutId, number }: DevHole,
  { lat, lng }: Position,
  effectiveFrom: Date | null = null,
): Promise<void> {
  await staff.api.post('/courses/{course_id}/pins', {
    path: { course_id: course.id },
    body: {
      placements: [{ layoutId, holeNumber: number, lat, lng }],
      effectiveFrom: effectiveFrom?.toISOString() ?? null,
    },
  });
}

export function getHoleTitle(page: Page, holeNumber: number): Locator {
  return page.getByRole('heading', { name: new RegExp(`^Hole ${holeNumber} · Par`) });
}

/** Returns the element's rectangle once it has stopped moving. */
export async function getSettledBox(locator: Locator) {
  let box = await locator.boundingBox();
  await expect(async () => {
    const previousBox = box;
    await locator.page().waitForTimeout(SETTLE_INTERVAL_MS);
    box = await locator.boundingBox();
    expect(box).toEqual(previousBox);
  }).toPass();
  if (!box) throw new Error(`${locator} is not visible`);
  return box;
}

export async function getCentre(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getSettledBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns where the hole's image shows `position`, from the image's rectangle and its frame. */
export async function findOnImage(
  page: Page,
  { api }: Account,
  course: DevCourse,
  hole: DevHole,
  position: Position,
): Promise<Point> {
  const { holeMaps } = await api.get('/courses/{course_id}/package', {
    path: { course_id: course.id },
  });
  const frame = holeMaps.find(
    ({ layoutId, holeNumber }) => layoutId === hole.layoutId && holeNumber === hole.number,
  )?.assets.fairwayImage.frame;
  if (!frame) throw new Error(`${course.name} has no image of hole ${hole.number}`);
  const { x, y } = createProjection(frame.centre, frame.bearingDeg).project(position);
  const box = await getSettledBox(page.getByTestId('fairway-image'));
  return {
    x: box.x + (0.5 + x / frame.widthM) * box.width,
    y: box.y + (0.5 - y / frame.heightM) * box.height,
  };
}

/** Moves one finger for each pair, from its first point to its second. */
export async function dragFingers(page: Page, ...strokes: [Point, Point][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step += 1) {
    const fraction = step / GESTURE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: strokes.map(([start, end], id) => ({
        id,
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function pinchOpen(page: Page, { x, y }: Point): Promise<void> {
  const createStroke = (direction: number): [Point, Point] => [
    { x, y: y + direction * 25 },
    { x, y: y + direction * 90 },
  ];
  await dragFingers(page, createStroke(-1), createStroke(1));
}

/** Returns the pairs of labels and overlays whose rectangles intersect. */
export async function findOverlaps(page: Page): Promise<string[]> {
  await getSettledBox(page.getByTestId('fairway-image'));
  return page.getByTestId(/^(label|overlay)-/).evaluateAll((elements) =>
    elements.flatMap((first, index) =>
      elements.slice(index + 1).flatMap((second) => {
        const [a, b] = [first.getBoundingClientRect(), second.getBoundingClientRect()];
        const isOverlapping =
          a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
        return isOverlapping ? [`${first.dataset.testid} and ${second.dataset.testid}`] : [];
      }),
    ),
  );
}

/** Also waits for the lines and labels, which Hole View renders at a lower priority. */
export async function waitForHoleMarks(page: Page): Promise<void> {
  await waitForHoleImage(page);
  await expect(page.getByRole('img', { name: /^(Your position|Tee)$/ })).toBeVisible();
}

/** The server renders an image on its first request. */
export async function waitForHoleImage(page: Page): Promise<void> {
  for (const testId of ['fairway-image', 'green-image']) {
    const image = page.getByTestId(testId).locator('img').last();
    await expect(image).not.toHaveJSProperty('naturalWidth', 0, { timeout: IMAGE_TIMEOUT_MS });
  }
}
