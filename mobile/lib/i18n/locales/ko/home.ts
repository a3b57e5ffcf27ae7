import type { Translation } from '../../translation';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  title: '라운드 가 볼까요?',
  titlePlaying: '굿샷 하세요!',
  greetings: {
    morning: '좋은 아침이에요',
    afternoon: '즐거운 오후예요',
    evening: '편안한 저녁이에요',
  },
  namedGreeting: '{{name}}님, {{greeting}}',
  seeAllCourses: '골프장 전체 보기',
  arrival: {
    status: '골프장에 도착했어요',
    now: '현재 기온',
    wind: '바람 m/s',
    play: '시작',
    playLabel: '{{courseName}}에서 라운드 시작',
  },
  round: {
    inProgress: '라운드 진행 중',
    hole: '현재 홀',
    score: '스코어',
    through: '{{scoredHoleCount, number}}홀 완료',
    resume: '이어 하기',
    resumeLabel: '{{courseName}} {{hole, number}}번 홀에서 라운드 이어 하기',
  },
  weather: {
    title: '주간 날씨',
    change: '변경',
    changeLabel: '날씨를 볼 골프장 변경',
    pickerTitle: '날씨를 볼 골프장',
  },
};
