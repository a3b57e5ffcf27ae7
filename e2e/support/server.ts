/** Direct calls to the server under test. */
import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { createApiClient, type ApiClient } from '@/lib/api/client';
import type { Credentials } from '@/lib/api/types';

import { fetchCourses, type DevCourse, type DevHole } from '../../dev/mobile/courses';

export const API_URL = String(process.env.E2E_API_URL);

/** Has the demo history. Tests share it, so they must not change its data. */
export const REGULAR_GOLFER_EMAIL = 'regular@example.com';
export const STAFF_EMAIL = 'staff@example.com';

export interface Account extends Credentials {
  /** The app's own typed client, signed in as this account. */
  api: ApiClient;
}

export function createEmail(): string {
  return `golfer-${randomUUID().slice(0, 8)}@example.com`;
}

/** Starts a session for `email`, creating the account if it is new. */
export async function signIn(email: string, displayName?: string): Promise<Account> {
  const { data } = await axios.post<Credentials>(`${API_URL}/dev/sessions`, { email, displayName });
  return {
    ...data,
    api: createApiClient(API_URL, { getState: () => data, expire: async () => {} }),
  };
}

export function createGolfer(displayName = 'Mina Park'): Promise<Account> {
  return signIn(createEmail(), displayName);
}

export async function getLatestMail(email: string): Promise<{ subject: string; code: string }> {
  return (await axios.get(`${API_URL}/dev/inbox/latest`, { params: { email } })).data;
}

/** A mapped course with the holes of its layouts in order. The default is the main demo course. */
export async function getCourse(name?: string): Promise<DevCourse> {
  const course = (await fetchCourses(API_URL)).find((item) => !name || item.name === name);
  if (!course) throw new Error(`No mapped course is named ${name}`);
  return course;
}

/** `number` counts through the layouts: 10 is the first hole of the second one. */
export function getHole(course: DevCourse, number: number): DevHole {
  const hole = course.holes[number - 1];
  if (!hole) throw new Error(`${course.name} has no hole ${number}`);
  return hole;
}
