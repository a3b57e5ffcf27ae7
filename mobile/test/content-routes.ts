import type { Schemas } from '@/lib/api';

import type { FakeApiServer } from '../../dev/fakes/api-server';
import { createCourseSummary } from './factories/course';
import { createCoursePackage } from './factories/course-package';
import { createPosition } from './factories/geometry';
import { createPin } from './factories/pin';
import { createStatistics } from './factories/statistics';
import { createWeather, createWeatherDay, createWeatherSlot } from './factories/weather';

const TIME = '2026-05-01T00:00:00Z';
const COURSE_NAME = 'Cedar Hill';

const ARTICLE: Schemas['ArticleDetail'] = {
  id: 'article-1',
  title: 'Reading greens',
  summary: 'Start from the low side.',
  imageUrl: null,
  readingMinutes: 2,
  publishedAt: TIME,
  bodyMarkdown:
    '## Slope\n\nWalk the **line**.\n\n- Look\n- Putt\n\n1. [More](https://example.com)',
};

const REVIEW: Schemas['CourseReview'] = {
  id: 'review-1',
  courseId: 'course-1',
  courseName: COURSE_NAME,
  authorName: 'Mina Park',
  isMine: true,
  rating: 4,
  text: 'Fast greens.',
  createdAt: TIME,
  updatedAt: TIME,
};

const CLUB: Schemas['ClubDetail'] = {
  id: '7i',
  typedDistanceM: 140,
  distanceM: 140,
  isMeasured: false,
  shotCount: 0,
};

const ROUND_PLAN = {
  courseName: COURSE_NAME,
  timeZone: 'Asia/Seoul',
  nines: [{ name: 'Out' }],
  tee: 'White',
  startedAt: TIME,
};

function createPage<Item>(item: Item) {
  return { items: [item], nextCursor: null };
}

function addCourseRoutes(server: FakeApiServer): void {
  const coursePackage = createCoursePackage();
  const courses = createPage(createCourseSummary({ name: COURSE_NAME }));
  const now = new Date().toISOString();
  const restaurant = { id: 'restaurant-1', name: 'Soban', category: 'Korean', phone: null };

  server.route('get', '/courses', () => courses);
  server.route('get', '/courses/{course_id}', () => coursePackage.course);
  server.route('get', '/courses/{course_id}/package', () => coursePackage);
  server.route('get', '/courses/{course_id}/pins', () => ({
    pins: [createPin({ layoutId: 'layout-out' })],
    serverTime: now,
  }));
  server.route('get', '/courses/{course_id}/restaurants', () =>
    createPage({ ...restaurant, ...createPosition(0, 900), distanceM: 750 }),
  );
  server.route('get', '/courses/{course_id}/reviews', () => createPage(REVIEW));
  server.route('get', '/courses/{course_id}/reviews/mine', () => REVIEW);
  server.route('get', '/courses/{course_id}/weather', () =>
    createWeather({ days: [createWeatherDay(now.slice(0, 10))], slots: [createWeatherSlot(now)] }),
  );
  server.route('get', '/me/favourites', () => courses);
  server.route('get', '/me/favourites/{course_id}', () => ({ isFavourite: true }));
  server.route('get', '/me/reviews', () => createPage(REVIEW));
}

function addHistoryRoutes(server: FakeApiServer): void {
  const score = { scoredHoleCount: 9, strokes: 45, toPar: 9 };
  const video = { id: 'video-1', state: 'ready', progress: 1 } as const;

  server.route('get', '/me/rounds', () =>
    createPage({ ...ROUND_PLAN, ...score, id: 'round-1', state: 'finished' as const }),
  );
  server.route('get', '/me/statistics', createStatistics);
  server.route('get', '/rounds/{round_id}/pins', () => []);
  server.route('post', '/rounds/{round_id}/videos', () => video);
  server.route('get', '/invitations/{code}', () => ({
    ...ROUND_PLAN,
    status: 'open' as const,
    roundId: null,
    ownerName: 'Joon',
    coverUrl: null,
    attribution: null,
    isCompetition: false,
    playerCount: 1,
  }));
}

/** Answers every read that a screen makes, each list with one item. */
export function addContentRoutes(server: FakeApiServer): void {
  const message = { id: 'message-1', text: 'How can we help?', createdAt: TIME, readAt: TIME };

  addCourseRoutes(server);
  addHistoryRoutes(server);
  server.route('get', '/articles', () => createPage(ARTICLE));
  server.route('get', '/articles/{article_id}', () => ARTICLE);
  server.route('get', '/me/clubs', () => ({ clubs: [CLUB], minShotCount: 5 }));
  server.route('get', '/passes', () => ({ latestPass: null, unusedDayPassCount: 1 }));
  server.route('get', '/support', () => ({ email: null, phone: null, unreadCount: 0 }));
  server.route('get', '/support/messages', () =>
    createPage({ ...message, sender: 'staff' as const }),
  );
}
