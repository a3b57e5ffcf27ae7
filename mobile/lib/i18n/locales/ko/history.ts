import type { Translation } from '../../translation';
import type { history as english } from '../en/history';

export const history: Translation<typeof english> = {
  title: '기록',
  average: '평균 타수',
  best: '라베',
  roundCount_one: '{{count}}라운드',
  roundCount_other: '{{count}}라운드',
  allRounds_one: '1라운드 기준',
  allRounds_other: '전체 {{count}}라운드 기준',
  abandoned: '중단됨',
  unsent: '전송 대기',
  lengths: { label: '홀 수', eighteenHoles: '18홀', nineHoles: '9홀' },
  metrics: {
    score: '스코어',
    fairways: '페어웨이',
    greens: '그린 적중',
    putts: '퍼트',
    scrambling: '스크램블링',
  },
  descriptions: {
    fairways: '파4·파5 페어웨이 안착률',
    greens: '그린 적중률',
    putts: '홀당 퍼트 수',
    scrambling: '그린을 놓친 홀의 파 세이브율',
  },
  trend: {
    label: '추이',
    tooFewRounds: '이 기록이 있는 라운드를 두 번 마치면 추이를 볼 수 있어요.',
  },
  empty: {
    title: '아직 라운드 기록이 없어요',
    message: '라운드를 마치면 스코어카드와 추이, 예상 핸디캡을 여기서 볼 수 있어요.',
    action: '골프장 찾기',
  },
  handicap: {
    title: '예상 핸디캡',
    short: '예상 핸디캡',
    open: '추이 보기\u00a0›',
    missingShort_one: '{{count}}라운드 남음',
    missingShort_other: '{{count}}라운드 남음',
    missing_one: '레이팅이 있는 티에서 18홀을 {{count}}번 더 마치면 계산해 드려요.',
    missing_other: '레이팅이 있는 티에서 18홀을 {{count}}번 더 마치면 계산해 드려요.',
    unrated_one: '{{count}}개 라운드는 티에 코스·슬로프 레이팅이 없어 반영되지 않았어요.',
    unrated_other: '{{count}}개 라운드는 티에 코스·슬로프 레이팅이 없어 반영되지 않았어요.',
    basis: '최근 {{roundCount, number}}라운드 중 상위 {{averagedCount, number}}개 기준',
    reduction: '라운드가 더 쌓일 때까지 {{strokes}} 낮춰 계산해요',
    record: '스코어 디퍼렌셜',
    adjustedScore: '조정 {{strokes, number}}타',
    counted: '반영',
    methodTitle: '계산 방법',
    method:
      '월드 핸디캡 시스템처럼 홀별 스코어를 네트 더블 보기까지만 인정하고, 합계를 코스·슬로프 레이팅과 비교해요. 예상치이며 공식 핸디캡은 아니에요.',
  },
};
