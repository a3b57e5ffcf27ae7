import type { Translation } from '../../translation';
import type { support as english } from '../en/support';

export const support: Translation<typeof english> = {
  title: '고객센터',
  subtitle: '무엇이든 물어보세요',
  unreadReplies_one: '새 답변 {{count}}개',
  unreadReplies_other: '새 답변 {{count}}개',
  staffName: 'Pinward 고객센터',
  email: '이메일 문의 {{email}}',
  call: '전화 문의 {{phone}}',
  empty: {
    title: '무엇을 도와드릴까요?',
    message:
      '아래에 문의를 남기면 여기로 답변해 드려요. 거리가 맞지 않으면 골프장과 홀을 알려 주세요.',
  },
  composer: { label: '메시지', placeholder: '메시지 입력', send: '보내기' },
  discard: {
    title: '메시지를 삭제할까요?',
    message: '아직 전송되지 않아 고객센터에 전달되지 않아요.',
    confirm: '메시지 삭제',
  },
  delivery: { sending: '보내는 중…', failed: '전송 실패', sent: '보냄', read: '읽음' },
};
