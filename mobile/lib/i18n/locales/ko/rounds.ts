import type { Translation } from '../../translation';
import type { rounds as english } from '../en/rounds';

export const rounds: Translation<typeof english> = {
  you: '나',
  partner: '동반자',
  storageError:
    '휴대폰 저장 공간이 부족하거나 사용할 수 없어 저장하지 못했어요. 공간을 확보한 뒤 다시 시도해 주세요.',
  waiting_one: '{{count}}건 전송 대기',
  waiting_other: '{{count}}건 전송 대기',
  refused_one: '{{count}}건 반영 실패',
  refused_other: '{{count}}건 반영 실패',
  review: '확인',
  signOutWarning_one:
    '아직 보내지 못한 기록이 {{count}}건 있어요. 이 휴대폰에서 다시 로그인할 때까지 보관돼요.',
  signOutWarning_other:
    '아직 보내지 못한 기록이 {{count}}건 있어요. 이 휴대폰에서 다시 로그인할 때까지 보관돼요.',
  noRound: {
    title: '진행 중인 라운드가 없어요',
    message: '골프장을 골라 라운드를 시작하세요.',
    action: '골프장 찾기',
  },
  ended: {
    title: '라운드가 끝났어요',
    message: '스코어는 저장되어 있고, 지금도 입력하거나 고칠 수 있어요.',
    action: '라운드 분석 보기',
  },
  unsent: {
    title: '보내지 못한 기록',
    waitingMessage: '휴대폰에 저장되어 있고, 연결되면 바로 전송돼요.',
    refusedMessage: '서버에 반영되지 않은 기록이 있어요. 삭제하기 전까지 휴대폰에 보관돼요.',
    guestRefused:
      '이 게스트를 전송하기 전에 4명이 모두 찼어요. 게스트의 스코어는 이 목록에 보관돼요. 전송하려면 다른 게스트를 삭제한 뒤 ‘지금 보내기’를 눌러 주세요.',
    send: '지금 보내기',
    discard: '삭제',
    discardLabel: '삭제: {{change}}',
    discardAll: '실패한 기록 모두 삭제',
    discardTitle_one: '이 기록을 삭제할까요?',
    discardTitle_other: '기록 {{count}}건을 삭제할까요?',
    discardMessage: '이 휴대폰에만 있는 기록이라 복구할 수 없어요.',
    startWarning: '라운드 전체와 모든 스코어가 삭제돼요.',
    guestWarning: '게스트의 스코어도 함께 삭제돼요.',
    emptyTitle: '모두 전송했어요',
    emptyMessage: '스코어와 샷이 계정에 저장되어 있어요.',
  },
  changes: {
    start: '라운드 시작',
    score_one: '{{hole, number}}번 홀: {{count}}타',
    score_other: '{{hole, number}}번 홀: {{count}}타',
    noStrokes: '{{hole, number}}번 홀: 타수 없음',
    shot: '{{hole, number}}번 홀: 샷 기록',
    shotDeleted: '{{hole, number}}번 홀: 샷 삭제',
    par: '{{hole, number}}번 홀: 파{{par, number}}',
    nine: '후반 코스 변경',
    guest: '게스트: {{name}}',
    removeGuest: '게스트 삭제',
    finish: '라운드 종료',
    leave: '라운드 나가기',
    delete: '라운드 삭제',
  },
};
