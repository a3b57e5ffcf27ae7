import type { Translation } from '../../translation';
import type { holeMap as english } from '../en/holeMap';

export const holeMap: Translation<typeof english> = {
  kinds: { map: '지도', satellite: '위성' },
  zoomToGreen: '그린 확대',
  loadingImage: '이미지 불러오는 중',
  reloadImage: '이미지 다시 받기',
  recentre: '원래 화면으로',
};
