import type { Translation } from '../../translation';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
  appName: 'Pinward',
  tabs: { home: '홈', courses: '골프장', history: '기록', myPage: '마이페이지' },
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  delete: '삭제',
  done: '완료',
  edit: '수정',
  loading: '불러오는 중',
  openSettings: '설정 열기',
  retry: '다시 시도',
  save: '저장',
  seeAll: '전체 보기',
  undo: '되돌리기',
  increase: '{{label}} 늘리기',
  decrease: '{{label}} 줄이기',
  errorTitle: '불러오지 못했어요',
  cachedNotice: '새로고침할 수 없어요. 마지막 업데이트: {{age}}',
  lastUpdated: '{{time}} 업데이트',
  justNow: '방금 전',
  units: { metres: 'm', yards: 'yd', kilometres: 'km', miles: 'mi' },
  datePatterns: {
    date: 'M월 d일',
    fullDate: 'yyyy년 M월 d일',
    month: 'yyyy년 M월',
    weekday: 'EEE',
    weekdayDate: 'M월 d일 EEEE',
  },
  discard: {
    title: '저장하지 않고 나갈까요?',
    message: '입력한 내용이 사라져요.',
    confirm: '나가기',
    cancel: '계속 입력',
  },
  linkFailed: '열 수 없는 링크예요.',
  removed: {
    title: '찾을 수 없어요',
    message: '삭제되었거나 잘못된 링크예요.',
    action: '돌아가기',
  },
  crash: {
    title: '문제가 생겼어요',
    message: '화면을 표시하지 못했어요. 라운드와 스코어는 저장돼 있어요.',
  },
  notFound: {
    title: 'OB예요',
    message: 'Pinward에서 열 수 없는 링크예요.',
    action: '홈으로',
  },
};
