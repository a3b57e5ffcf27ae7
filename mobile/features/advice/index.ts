export { AdviceChip } from './AdviceChip';
