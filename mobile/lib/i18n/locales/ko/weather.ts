import type { Translation } from '../../translation';
import type { weather as english } from '../en/weather';

export const weather: Translation<typeof english> = {
  today: '오늘',
  updated: '{{age}} 업데이트',
  unavailable: '지금은 이 골프장의 예보가 없어요. 잠시 후 다시 확인해 주세요.',
  hourlyTitle: '시간별 날씨',
  hourlySubtitle: '{{courseName}} · 현지 시각',
  temperatureRange: '최고 {{high}}, 최저 {{low}}',
  rainChance: '강수 확률 {{percent, number}}%',
  wind: '{{direction}} {{speed, number}}m/s',
  conditions: {
    clear: '맑음',
    partly_cloudy: '구름 조금',
    cloudy: '흐림',
    fog: '안개',
    rain: '비',
    snow: '눈',
    thunderstorm: '뇌우',
  },
  compass: {
    n: '북풍',
    ne: '북동풍',
    e: '동풍',
    se: '남동풍',
    s: '남풍',
    sw: '남서풍',
    w: '서풍',
    nw: '북서풍',
  },
};
