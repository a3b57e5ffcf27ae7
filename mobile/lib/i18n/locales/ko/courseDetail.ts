import type { Translation } from '../../translation';
import type { courseDetail as english } from '../en/courseDetail';

export const courseDetail: Translation<typeof english> = {
  addFavourite: '즐겨찾기에 추가',
  removeFavourite: '즐겨찾기에서 삭제',
  startRound: '라운드 시작',
  resumeRound: '라운드 이어 하기',
  layouts: '코스',
  yardageBook: '야디지북',
  forecast: '7일 예보',
  attribution: '코스 데이터: {{attribution}}',
  scoreOnly:
    '아직 GPS 지도가 없는 골프장이에요. 스코어 기록, 홀별 파 설정, 샷 거리 측정은 할 수 있어요.',
  features: {
    unavailable: '{{feature}}: 제공되지 않음',
    livePins: '실시간 핀',
    greenSlopes: '그린 경사',
    elevation: '고저차',
    satellite: '위성 사진',
  },
  scorecard: {
    title: '코스 제원',
    subtitle: {
      metres: '{{courseName}} · 단위: 미터',
      yards: '{{courseName}} · 단위: 야드',
    },
    hole: '홀',
    par: '파',
    handicap: '핸디',
    total: '합계',
    courseRating: '코스 레이팅',
    slopeRating: '슬로프 레이팅',
  },
  trip: {
    title: '여행 정보',
    localTime: '현지 시각',
  },
  restaurants: {
    title: '주변 맛집',
    empty: '아직 등록된 주변 맛집이 없어요.',
    call: '{{name}}에 전화',
  },
  booking: {
    action: '예약',
    title: '티타임 예약',
    online: '온라인 예약',
    call: '전화 예약',
  },
};
