import type { CoursePackage } from '@/features/downloads';
import type { Schemas } from '@/lib/api';

