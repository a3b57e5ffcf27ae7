export { registerWatchTasks } from './tasks';
export { WatchRow } from './WatchRow';
export { WatchScreen } from './WatchScreen';
