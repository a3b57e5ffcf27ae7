import type { Translation } from '../../translation';
import type { errors as english } from '../en/errors';

export const errors: Translation<typeof english> = {
  network: '서버에 연결할 수 없어요. 연결 상태를 확인하고 다시 시도해 주세요.',
  not_found: '삭제되었거나 더 이상 볼 수 없어요.',
  unknown: '문제가 생겼어요. 다시 시도해 주세요.',
};
