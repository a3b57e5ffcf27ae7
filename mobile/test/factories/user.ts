import type { User } from '@/lib/api';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    displayName: 'Mina Park',
    email: 'mina@example.com',
    locale: 'en',
    createdAt: '2026-03-01T00:00:00Z',
    ...overrides,
  };
}
