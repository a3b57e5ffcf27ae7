import type { Translation } from '../../translation';
import type { invitations as english } from '../en/invitations';

export const invitations: Translation<typeof english> = {
  title: '라운드 초대',
  share: {
    action: '동반자 초대',
    shortAction: '초대',
    message: '동반자는 자기 휴대폰에서 스코어를 기록하고, 나는 모두의 스코어를 볼 수 있어요.',
    beforeStart: '라운드를 시작하면 동반자가 참여할 수 있어요.',
    unsent: '인터넷에 다시 연결되면 동반자가 참여할 수 있어요.',
    code: '초대 코드',
    send: '링크 공유',
    text: '{{courseName}} 라운드에 초대해요. Pinward에서 함께해요 ⛳\n{{url}}\n초대 코드: {{code}}',
    failed: '초대를 공유하지 못했어요. 다시 시도해 주세요.',
  },
  enterCode: {
    title: '라운드 참여',
    subtitle: '동반자에게 받은 초대 코드 입력',
    label: '초대 코드',
    placeholder: 'ABCDE-12345',
    hint: '10자리 코드를 입력하거나 초대 메시지를 통째로 붙여 넣어 주세요.',
    invalid: '초대 코드는 ABCDE-12345처럼 영문과 숫자 10자리예요.',
    submit: '계속',
  },
  invitedBy: '{{name}}님의 초대',
  invited: '라운드에 초대받았어요',
  playerCount: '{{maxCount, number}}명 중 {{playerCount, number}}명 참여',
  competition: '대회 모드',
  privacy: '내 스코어는 내가 기록해요. 초대한 사람도 보고 고칠 수 있어요.',
  join: '라운드 참여',
  leaveAndJoin: '나가고 참여하기',
  notNow: '나중에',
  openRound: '라운드 열기',
  openReview: '내 스코어카드 보기',
  goHome: '홈으로',
  checkAgain: '다시 확인',
  otherRound: {
    title: '진행 중인 라운드가 있어요',
    message: '참여하면 {{courseName}} 라운드가 끝나요. 스코어는 기록에 남아요.',
  },
  joined: { title: '이미 참여한 라운드예요', message: '이어서 플레이하세요.' },
  finished: { title: '이미 끝난 라운드예요', message: '다음 라운드에서 새 초대를 받아 주세요.' },
  full: { title: '인원이 다 찼어요', message: '게스트를 포함해 4명까지 참여할 수 있어요.' },
  unknown: {
    title: '아직 이 코드의 라운드가 없어요',
    message:
      '입력한 코드({{code}})를 확인해 주세요. 아직 시작 전이라면 동반자가 시작하는 대로 표시돼요.',
    action: '다른 코드 입력',
  },
  invalid: { title: '올바르지 않은 링크예요', message: '초대 메시지의 코드를 직접 입력해 주세요.' },
};
