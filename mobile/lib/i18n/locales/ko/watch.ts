import type { Translation } from '../../translation';
import type { watch as english } from '../en/watch';

export const watch: Translation<typeof english> = {
  title: '갤럭시 워치',
  statuses: {
    connected: {
      title: '연결됨',
      detail: '워치가 이 휴대폰에서 코스, 실시간 핀, 거리 단위를 받아요.',
    },
    disconnected: {
      title: '연결 안 됨',
      detail: '블루투스를 켜고 워치를 가까이 두세요. 그동안 기록한 샷은 다시 연결되면 전송돼요.',
    },
    appMissing: {
      title: '워치 앱 미설치',
      detail: '워치는 연결되어 있어요. 워치에 Pinward를 설치하세요.',
    },
    notPaired: {
      title: '워치 없음',
      detail: 'Pinward는 갤럭시 워치4 이상에서 쓸 수 있어요.',
    },
    unsupported: {
      title: '안드로이드 휴대폰 필요',
      detail:
        'Pinward 워치 앱은 갤럭시 워치4 이상에서 동작하며 iPhone과는 연결되지 않아요. 다른 기능은 이 휴대폰에서 모두 쓸 수 있어요.',
    },
  },
  setUp: '설정 방법',
  step: '{{number, number}}단계',
  stepDone: '{{number, number}}단계 완료',
  steps: {
    pair: {
      title: '워치 연결',
      detail: '이 휴대폰의 Galaxy Wearable 앱에서 연결하세요.',
    },
    install: {
      title: '워치에 Pinward 설치',
      detail: 'Google Play에서 워치를 선택해 설치한 뒤, 앱을 열어 위치 권한을 허용하세요.',
    },
    pass: {
      title: '워치 이용권 구매',
      detail: '연간 이용권과 1일 이용권이 있어요.',
    },
    battery: {
      title: '휴대폰을 카트에 둬도 실시간 핀',
      detail:
        'Pinward의 배터리 사용을 ‘제한 없음’으로 바꾸면 휴대폰이 잠겨 있어도 핀이 바로 전달돼요.',
    },
  },
  openPlayStore: 'Google Play 열기',
  seePasses: '이용권 보기',
  onTheCourse: '라운드에서',
  tips: {
    start: {
      title: '어느 쪽에서든 시작',
      detail:
        '워치에서 시작을 누르거나, 워치가 연결된 채로 휴대폰에서 시작하세요. 사용 중인 이용권이 없으면 1일 이용권이 사용돼요.',
    },
    holes: {
      title: '밀어서 홀 선택',
      detail: '다음 티로 가면 홀이 자동으로 넘어가요. 왼쪽으로 밀면 직접 고를 수 있어요.',
    },
    range: {
      title: '멀어져도 괜찮아요',
      detail: '거리는 계속 표시되고, 기록한 샷은 카트로 돌아오면 전송돼요.',
    },
    stop: {
      title: '라운드 종료',
      detail: '휴대폰에서 라운드를 끝내면 워치의 GPS도 꺼져요.',
    },
  },
  relay: {
    title: '워치 라운드 진행 중',
    body: '워치에 핀을 보내고 샷을 저장하고 있어요.',
  },
};
