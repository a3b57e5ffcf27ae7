import type { Translation } from '../../translation';
import type { account as english } from '../en/account';

export const account: Translation<typeof english> = {
  menu: {
    favourites: '즐겨찾기',
    reviews: '내 후기',
    downloads: '다운로드',
    golfSection: '라운드',
    helpSection: '도움말 및 안내',
    accountSection: '계정',
    signOut: '로그아웃',
    version: 'Pinward {{version}}',
  },
  profile: { kakaoAccount: '카카오 계정 사용 중', memberSince: '{{date}} 가입' },
  name: {
    label: '이름',
    hint: '스코어카드와 후기에 표시돼요.',
    required: '이름을 입력해 주세요.',
    edit: '이름 변경',
  },
  firstRun: {
    profileTitle: '만나서 반가워요',
    profileMessage: '티오프 전에 두 가지만 정해 주세요. 마이페이지에서 언제든 바꿀 수 있어요.',
    next: '계속',
    otherAccount: '다른 계정으로 로그인',
    locationTitle: '위치 권한이 필요해요',
    locationMessage: '다음 화면에서 ‘정확한 위치’와 ‘앱 사용 중 허용’을 선택해 주세요.',
    distances: {
      title: '그린 앞, 핀, 그린 뒤',
      message: '서 있는 곳에서 재고 고저차까지 보정해요.',
    },
    nearby: { title: '내 주변 골프장', message: '골프장에 도착하면 바로 라운드를 시작해요.' },
    privacy: { title: '이동 경로는 남기지 않아요', message: '직접 기록한 샷 위치만 저장해요.' },
  },
  settings: {
    title: '설정',
    roundSection: '라운드 중',
    unit: { title: '거리 단위', metres: '미터', yards: '야드' },
    scoreDisplay: { title: '스코어 표시', strokes: '타수', toPar: '파 기준' },
    theme: { title: '화면 테마', dark: '다크', light: '라이트', system: '자동' },
    language: { title: '언어', en: 'English', ko: '한국어', system: '자동' },
    autoAdvance: {
      title: '홀 자동 이동',
      subtitle: '다음 티로 이동하면 넘어가요.',
    },
    keepAwake: { title: '화면 켜짐 유지', subtitle: '홀 화면에만 적용돼요. 배터리 소모가 늘어요.' },
  },
  export: {
    title: '내 데이터 내보내기',
    subtitle: '엑셀에서 열 수 있는 CSV 파일이에요.',
    rounds: { title: '라운드', subtitle: '모든 홀의 스코어' },
    shots: { title: '샷', subtitle: '클럽, 비거리, 위치' },
    unsent: '아직 전송되지 않은 기록은 포함되지 않아요.',
    failed: '내보내지 못했어요. 연결 상태를 확인하고 다시 시도해 주세요.',
  },
  deletion: {
    title: '회원 탈퇴',
    introduction: '모든 기기에서 바로 로그아웃되고, 아래 정보는 30일 안에 모두 삭제돼요.',
    rounds: {
      title: '라운드, 스코어, 샷, 영상',
      message: '동반자의 스코어카드는 그대로 남아요.',
    },
    passes: {
      title: '워치 이용권(미사용 포함)',
      message: '복원하거나 새 계정으로 옮길 수 없어요.',
    },
    reviews: { title: '후기와 별점', message: '골프장 화면에서 바로 사라져요.' },
    other: {
      title: '프로필과 저장한 항목',
      message: '즐겨찾기, 클럽, 문의 내역, 이 휴대폰에 다운로드한 골프장이 포함돼요.',
    },
    submit: '탈퇴하기',
    confirmTitle: '정말 탈퇴할까요?',
    confirmMessage: '라운드 기록과 사용하지 않은 워치 이용권도 함께 삭제되며 되돌릴 수 없어요.',
    confirm: '영구 삭제',
    done: '탈퇴가 완료됐어요.',
  },
  legal: {
    privacyTitle: '개인정보 처리 안내',
    privacyIntroduction: 'Pinward는 라운드 기록에 필요한 정보만 보관하며 광고를 싣지 않아요.',
    stored: {
      title: '보관하는 정보',
      message:
        '이메일 주소 또는 카카오 회원번호, 이름, 언어, 라운드, 스코어, 샷, 클럽, 영상, 후기, 즐겨찾기, 워치 이용권, 문의 내역을 보관해요.',
    },
    location: {
      title: '위치 정보',
      message:
        '거리는 기기에서 계산해요. 주변 골프장을 찾을 때와 라운드 시작 시 골프장 안인지 확인할 때 위치가 서버로 전송돼요. 저장하는 것은 직접 기록한 샷 위치뿐이에요.',
    },
    visibility: {
      title: '공개 범위',
      message:
        '동반자는 내 이름을, 라운드를 시작한 사람은 내 스코어까지 볼 수 있어요. 후기는 이름과 함께 공개돼요. 샷은 영상을 공유하지 않는 한 다른 골퍼에게 보이지 않아요.',
    },
    providers: {
      title: '외부 서비스',
      message:
        '이용권 결제는 Apple 또는 Google이, 카카오 로그인은 카카오가 처리하며 카드 정보는 받지 않아요. 오류 보고서는 기기 모델과 함께 Google의 Firebase Crashlytics로 전송되고, 이메일 주소와 위치는 포함되지 않아요.',
    },
    control: {
      title: '내보내기와 삭제',
      message:
        '마이페이지에서 기록을 내보내거나 탈퇴할 수 있어요. 탈퇴하면 30일 안에 정보가 삭제돼요. 중복 사용을 막기 위해 구매 기록만 익명으로 남겨요.',
    },
    attributionsTitle: '데이터 출처',
    attributionsIntroduction:
      'Pinward는 아래 공개 자료를 사용해요. 골프장별 지도와 사진의 출처는 각 화면에 표시돼요.',
    uses: { maps: '코스 지도', weather: '날씨', typeface: '글꼴', icons: '아이콘' },
  },
};
