export { chooseGreen, useGreenChoiceCleanup, useGreenChoices } from './green-choices';
export {
  isPinFromEarlierDay,
  useCoursePins,
  useHoleTarget,
  usePinTimeFormat,
  type HoleTarget,
} from './hooks';
export { refreshCoursePins, watchCoursePins, type CoursePins } from './course-pins';
export { PinUpdateNotice } from './PinUpdateNotice';
