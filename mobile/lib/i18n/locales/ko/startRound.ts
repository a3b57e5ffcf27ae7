import type { Translation } from '../../translation';
import type { startRound as english } from '../en/startRound';

export const startRound: Translation<typeof english> = {
  title: '라운드 시작',
  firstNine: '전반 코스',
  secondNine: '후반 코스',
  noSecondNine: '없음',
  holes: '홀 수',
  holeCount: '{{holeCount, number}}홀',
  par: '파{{par, number}}',
  tee: '티',
  startHole: '시작 홀',
  competition: '대회 모드',
  competitionHint: '골프 규칙 4.3에 따라 고저차, 체감 거리, 클럽 추천을 숨겨요.',
  scoreOnlyTitle: '스코어 전용 라운드',
  scoreOnlyMessage: '아직 GPS 지도가 없는 골프장이에요. 스코어 기록과 샷 거리 측정은 할 수 있어요.',
  scoreOnlyPars: '홀마다 파를 직접 정해 주세요.',
  status: {
    ready: '골프장 안에 있어요',
    outside: '골프장 안으로 이동하면 시작할 수 있어요',
    locating: '현재 위치를 찾고 있어요…',
    blocked: '정확한 위치를 허용하면 시작할 수 있어요',
  },
  active: {
    title: '진행 중인 라운드가 있어요',
    message: '{{courseName}}에서 라운드 중이에요.',
    resume: '라운드 이어 하기',
    confirmTitle: '새 라운드를 시작할까요?',
    confirmMessage: '{{courseName}} 라운드는 중단되고, 스코어는 기록에 남아요.',
    confirm: '새 라운드 시작',
  },
};
