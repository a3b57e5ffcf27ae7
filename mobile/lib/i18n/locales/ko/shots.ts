import type { Translation } from '../../translation';
import type { shots as english } from '../en/shots';

export const shots: Translation<typeof english> = {
  title: '샷 목록',
  shot: '{{number, number}}번째 샷',
  hole: '{{hole, number}}번 홀',
  club: '클럽',
  clubTitle: '{{number, number}}번째 샷 클럽',
  lastShot: '{{number, number}}번째 샷에서 {{distance}}. 샷 수정',
  addTeeShot: '티샷 추가',
  limit: '한 홀에 샷은 {{maxCount, number}}개까지 기록할 수 있어요.',
  mark: {
    action: '샷 기록',
    done: '{{number, number}}번째 샷 기록됨',
    notYet: '아직 기록되지 않았어요',
    anyway: '그래도 여기에 기록',
    place: '지도에서 직접 찍기',
  },
  problems: {
    noFix: {
      title: '위치를 찾고 있어요…',
      message: '공 옆에서 기다려 주세요. GPS가 잡히면 바로 기록돼요.',
    },
    lowAccuracy: {
      title: 'GPS가 약해요 (±{{accuracy}})',
      message: '공 옆에서 기다려 주세요. 신호가 좋아지면 바로 기록돼요.',
    },
    timeout: {
      title: '아직 공 옆에 있나요?',
      message: 'GPS를 찾는 데 오래 걸려서 이 샷은 자동으로 기록되지 않아요.',
    },
    farFromHole: {
      title: '{{hole, number}}번 홀에서 멀리 있어요',
      message: '다른 홀을 플레이 중이라면 이 창을 닫고 홀을 먼저 바꿔 주세요.',
    },
  },
  editor: {
    moveHint: '끌거나 탭해서 {{number, number}}번째 샷 옮기기',
    addHint: '샷을 친 위치를 탭하세요',
    add: '추가',
    addAfter: '{{number, number}}번째 샷 다음에 샷 추가',
    hole: '홀 변경',
    reassign: '다른 홀로 옮기기',
    moved: '{{number, number}}번째 샷을 옮겼어요',
    reassigned: '샷을 {{hole, number}}번 홀로 옮겼어요',
    deleted: '{{number, number}}번째 샷을 삭제했어요',
    unmappedTitle: '이 홀은 지도가 없어요',
    unmappedMessage:
      '라운드 중에 공 옆에서 샷 기록을 눌러 주세요. 여기서 클럽을 정하거나 다른 홀로 옮기거나 삭제할 수 있어요.',
  },
};
