export { chooseGreen, useGreenChoiceCleanup, useGreenChoices } from './green-choices';
export { useCoursePins, useHoleTarget, usePinTimeFormat, type HoleTarget } from './hooks';
export { refreshCoursePins, watchCoursePins, type CoursePins } from './course-pins';
