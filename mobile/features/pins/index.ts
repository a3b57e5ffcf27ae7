export { refreshCoursePins, watchCoursePins, type CoursePins } from './course-pins';
export { isBeforeToday, useCourseTimeFormat } from './course-time';
export { chooseGreen, useGreenChoiceCleanup, useGreenChoices } from './green-choices';
export { useCoursePins, useHoleTarget, type HoleTarget } from './hooks';
export { PinUpdateNotice } from './PinUpdateNotice';
