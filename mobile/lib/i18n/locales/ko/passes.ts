import type { Translation } from '../../translation';
import type { passes as english } from '../en/passes';

export const passes: Translation<typeof english> = {
  title: '워치 이용권',
  headline: '휴대폰은 카트에 두세요',
  tagline: '갤럭시 워치4 이상에서 거리를 확인하고 샷을 기록하세요.',
  active: '사용 중',
  remaining: '남은 기간',
  daysLeft_one: '{{count}}일 남음',
  daysLeft_other: '{{count}}일 남음',
  timeLeft: '{{hours, number}}시간 {{minutes, number}}분 남음',
  endsAt: '{{time}}까지',
  endedAt: '지난 이용권은 {{time}}에 끝났어요.',
  noPass: '사용 중인 이용권 없음',
  noPassHint: '휴대폰 기능은 이용권 없이 모두 쓸 수 있어요.',
  unusedCount_one: '미사용 1일 이용권 {{count}}장',
  unusedCount_other: '미사용 1일 이용권 {{count}}장',
  unusedHint: '워치로 다음 라운드를 시작하면 사용돼요. 쓰기 전에는 만료되지 않아요.',
  unusedKeptHint: '지금 이용권이 끝날 때까지 보관돼요.',
  choosePlan: '이용권 선택',
  plans: {
    annual: {
      name: '연간 이용권',
      period: '구매일부터 365일',
      buy: '연간 이용권 구매 · {{price}}',
    },
    day: {
      name: '1일 이용권',
      period: '라운드 시작부터 24시간',
      buy: '1일 이용권 구매 · {{price}}',
    },
  },
  pricesUnavailable: '스토어에서 가격을 받지 못했어요. 연결 상태와 스토어 계정을 확인해 주세요.',
  included: '워치에서 할 수 있는 것',
  benefits: {
    distances: {
      title: '그린 앞·핀·뒤 거리',
      detail: '워치의 GPS로 재고, 고저차 보정 거리도 보여 줘요.',
    },
    pins: {
      title: '실시간 핀 위치',
      detail: '골프장이 핀을 옮기면 워치에 바로 반영돼요.',
    },
    shots: {
      title: '탭 한 번으로 샷 기록',
      detail: '샷마다 기록하고 휴대폰에서 라운드를 다시 보세요.',
    },
  },
  restore: '구매 복원',
  terms:
    '이용권은 1회 결제이며 자동 갱신되지 않아요. 라운드 중에 기간이 끝나도 그 라운드까지는 쓸 수 있어요. 환불은 스토어에서 처리해요.',
  buyAnyway: '그래도 구매',
  setUpWatch: '설정하기',
  warnings: {
    notPaired: {
      title: '갤럭시 워치를 찾지 못했어요',
      message: '이용권은 휴대폰에 연결된 갤럭시 워치에서만 쓸 수 있어요.',
    },
    unsupported: {
      title: '갤럭시 워치에는 안드로이드 휴대폰이 필요해요',
      message:
        '이 iPhone이나 Apple Watch에서는 이용권을 쓸 수 없어요. 갤럭시 워치가 연결된 안드로이드 휴대폰에서 로그인하면 쓸 수 있어요.',
    },
  },
  outcomes: {
    added: {
      title: '이용권이 추가됐어요',
      message: '골프장에 도착하면 워치에서 Pinward를 열어 주세요.',
    },
    pending: {
      title: '결제 승인 대기 중',
      message: '스토어에서 결제가 승인되면 이용권이 바로 추가돼요.',
    },
    cancelled: {
      title: '구매를 취소했어요',
      message: '결제되지 않았어요.',
    },
    refused: {
      title: '스토어에서 결제가 거절됐어요',
      message: '결제되지 않았어요. 결제 수단을 확인하고 다시 시도해 주세요.',
    },
    storeUnavailable: {
      title: '스토어에 연결할 수 없어요',
      message: '연결 상태를 확인하고 다시 시도해 주세요.',
    },
    deliveryDelayed: {
      title: '결제 완료, 이용권 지급 대기 중',
      message: '서버에 연결되면 자동으로 추가돼요. 다시 구매하지 마세요.',
    },
    rejected: {
      title: '이용권이 추가되지 않았어요',
    },
    restored: {
      title: '이용권을 복원했어요',
      message: '이용권이 최신 상태예요.',
    },
    nothingToRestore: {
      title: '복원할 이용권이 없어요',
      message: '이 계정에는 사용 중이거나 미사용인 이용권이 없어요.',
    },
  },
};
