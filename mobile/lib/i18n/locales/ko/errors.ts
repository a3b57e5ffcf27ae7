import type { Translation } from '../../translation';
import type { errors as english } from '../en/errors';

export const errors: Translation<typeof english> = {
  conflict: '그사이 내용이 바뀌었어요. 새로고침한 뒤 다시 시도해 주세요.',
  course_not_found: '더 이상 제공되지 않는 골프장이에요.',
  expired_code: '인증번호가 만료됐어요. 새 인증번호를 받아 주세요.',
  forbidden: '이 작업을 할 권한이 없어요.',
  hole_not_in_round: '이 라운드에 없는 홀이에요.',
  invalid_request: '입력한 내용을 확인하고 다시 시도해 주세요.',
  layout_not_found: '골프장에서 삭제된 코스예요.',
  mail_unavailable: '메일을 보내지 못했어요. 잠시 후 다시 시도해 주세요.',
  network: '서버에 연결할 수 없어요. 연결 상태를 확인하고 다시 시도해 주세요.',
  not_found: '삭제되었거나 더 이상 볼 수 없어요.',
  not_round_owner: '라운드를 시작한 사람만 할 수 있어요.',
  offline: '오프라인 상태예요. 인터넷에 연결한 뒤 다시 시도해 주세요.',
  outside_course: '골프장 밖에서 시작한 라운드예요.',
  player_not_found: '더 이상 이 라운드에 없는 플레이어예요.',
  rate_limited: '시도 횟수가 너무 많아요. 잠시 후 다시 시도해 주세요.',
  round_deleted: '삭제된 라운드예요.',
  round_full: '이미 4명이 참여한 라운드예요.',
  round_not_found: '라운드를 찾을 수 없어요.',
  timeout: '응답이 늦어지고 있어요. 신호가 잘 잡히는 곳에서 다시 시도해 주세요.',
  too_many_shots: '이 라운드에는 샷을 더 기록할 수 없어요.',
  unauthenticated: '로그아웃됐어요. 다시 로그인해 주세요.',
  unavailable: '서비스가 원활하지 않아요. 잠시 후 다시 시도해 주세요.',
  unknown: '문제가 생겼어요. 다시 시도해 주세요.',
  wrong_code: '인증번호가 맞지 않아요. 가장 최근 메일을 확인해 주세요.',
};
