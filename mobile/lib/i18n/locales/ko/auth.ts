import type { Translation } from '../../translation';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  tagline: '핀까지, 정확하게',
  expired: '로그아웃됐어요. 스코어는 그대로 있으니 다시 로그인해 주세요.',
  email: {
    title: '로그인 · 회원가입',
    message: '비밀번호 없이 이메일 인증번호로 시작해요.',
    label: '이메일',
    placeholder: 'you@example.com',
    invalid: 'you@example.com 형식으로 입력해 주세요.',
    submit: '인증번호 받기',
  },
  code: {
    title: '인증번호 입력',
    message: '{{email}} 주소로 6자리 번호를 보냈어요.',
    label: '인증번호',
    submit: '로그인',
    resend: '다시 받기',
    resendIn: '{{seconds, number}}초 후 다시 받기',
    resent: '새 인증번호를 보냈어요.',
    changeEmail: '이메일 변경',
  },
  kakao: {
    or: '또는',
    submit: '카카오 로그인',
    cancelled: '카카오 로그인을 취소했어요.',
    failed: '카카오 로그인을 마치지 못했어요. 다시 시도하거나 이메일을 이용해 주세요.',
  },
  signOut: {
    title: '로그아웃할까요?',
    message: '라운드 기록은 계정에 그대로 남아요.',
    confirm: '로그아웃',
  },
};
