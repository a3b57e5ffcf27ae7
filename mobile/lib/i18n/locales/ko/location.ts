import type { Translation } from '../../translation';
import type { location as english } from '../en/location';

export const location: Translation<typeof english> = {
  allow: '위치 허용',
  titles: {
    undetermined: '위치 정보를 사용할까요?',
    denied: '위치 권한이 꺼져 있어요',
    approximate: '정확한 위치가 꺼져 있어요',
  },
  messages: {
    distances: '라운드를 시작하고 거리를 재려면 위치 권한이 필요해요.',
    nearby: '위치를 허용하면 가까운 골프장과 GPS 거리를 볼 수 있어요.',
    approximate: '대략적인 위치는 1km까지 차이가 나요. 거리를 보려면 정확한 위치를 켜 주세요.',
  },
};
