export { chooseGreen, selectChosenGreenKey, useGreenChoices } from './greenChoices';
export { useCoursePins, useHoleTarget, usePinTimeFormat, type HoleTarget } from './hooks';
export { watchCoursePins, type CoursePins } from './watchCoursePins';
