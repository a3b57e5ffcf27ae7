import type { Translation } from '../../translation';
import type { replay as english } from '../en/replay';

export const replay: Translation<typeof english> = {
  title: '샷 리플레이 · {{hole, number}}번 홀',
  edit: '샷 수정',
  play: '재생',
  pause: '일시정지',
  playRound: '전체 재생',
  playHole: '{{hole, number}}번 홀 리플레이',
  holes: '리플레이할 홀',
  position: '재생 위치',
  putts_one: '{{count}}퍼트',
  putts_other: '{{count}}퍼트',
  empty: {
    title: '{{hole, number}}번 홀에 기록된 샷이 없어요',
    message: '플레이하면서 공 옆에서 샷 기록을 누르거나, 지금 지도에 직접 찍어 보세요.',
    unmappedMessage: '플레이하면서 공 옆에서 샷 기록을 누르면 여기서 다시 볼 수 있어요.',
    action: '샷 추가',
  },
};
