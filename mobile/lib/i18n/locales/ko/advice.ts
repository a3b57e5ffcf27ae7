import type { Translation } from '../../translation';
import type { advice as english } from '../en/advice';

export const advice: Translation<typeof english> = {
  title: '이번 샷의 체감 거리',
  playsLike: '체감 거리',
  distance: '직선 거리',
  noForecast: '이 시간의 예보가 없어요',
  slope: {
    title: '고저차',
    uphill: '오르막 {{height}}',
    downhill: '내리막 {{height}}',
    level: '평지',
    unknown: '이 홀은 고도 정보가 없어요',
  },
  wind: {
    title: '바람',
    headwind: '맞바람 {{speed, number}} m/s',
    tailwind: '뒷바람 {{speed, number}} m/s',
    none: '맞바람도 뒷바람도 없어요',
  },
  temperature: {
    title: '기온',
    detail: '{{temperature}} (기준 {{reference}})',
  },
  club: {
    longer: '길게',
    suggested: '추천',
    shorter: '짧게',
    none: '클럽을 등록하면 추천해 드려요',
  },
};
