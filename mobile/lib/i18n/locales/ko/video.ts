import type { Translation } from '../../translation';
import type { video as english } from '../en/video';

export const video: Translation<typeof english> = {
  title: '샷 영상',
  export: '영상 만들기',
  oneHole: '한 홀만',
  exportOneHole: '한 홀 영상 만들기',
  hole: '{{hole, number}}번 홀',
  progress: '영상 진행률',
  percent: '{{percent, number}}%',
  queued: '준비하고 있어요…',
  rendering: '영상을 만들고 있어요…',
  downloading: '휴대폰에 저장하고 있어요…',
  leaveHint: '화면을 나갔다 와도 계속 만들어져요.',
  preview: '영상 미리보기',
  share: '영상 공유',
  shareFailed: '공유 창을 열지 못했어요. 다시 시도해 주세요.',
  failedTitle: '영상을 준비하지 못했어요',
  renderFailed: '이번에는 만들지 못했어요. 라운드 기록은 그대로 있으니 다시 시도해 주세요.',
  downloadFailed: '다운로드가 멈췄어요. 연결 상태와 저장 공간을 확인한 뒤 다시 시도해 주세요.',
  offlineTitle: '영상을 만들려면 인터넷이 필요해요',
  offline: '샷은 저장되어 있어요. 다시 연결되면 바로 이어서 만들어요.',
  noShotsTitle: '보여 줄 샷이 없어요',
  noShots: '지도가 있는 홀에서 기록한 샷으로 영상을 만들어요. 샷을 추가한 뒤 다시 만들어 보세요.',
};
