"""The text of the invitation page."""

from dataclasses import dataclass

from pinward.users.schemas import Locale


@dataclass(frozen=True)
class PageTexts:
    language_name: str
    title: str
    # Takes `name`.
    named_title: str
    description: str
    invalid_title: str
    invalid_message: str
    finished_notice: str
    full_notice: str
    open_app: str
    code_label: str
    code_help: str
    install_prompt: str


TEXTS: dict[Locale, PageTexts] = {
    "en": PageTexts(
        language_name="English",
        title="You’re invited to a round of golf",
        named_title="{name} invited you to a round",
        description="Join the scorecard on Pinward, with GPS distances to today’s pins.",
        invalid_title="This link is incomplete",
        invalid_message="Ask your playing partner to send the invitation again.",
        finished_notice="This round has ended, so it can no longer be joined.",
        full_notice="This round already has four players.",
        open_app="Open in Pinward",
        code_label="Invitation code",
        code_help="Or choose “Join a round” on Pinward’s Home tab and type this code.",
        install_prompt="Don’t have the app yet?",
    ),
    "ko": PageTexts(
        language_name="한국어",
        title="라운드에 초대받았어요",
        named_title="{name}님이 라운드에 초대했어요",
        description="Pinward에서 오늘의 핀까지 거리를 보고 스코어를 함께 기록해요.",
        invalid_title="올바르지 않은 링크예요",
        invalid_message="동반자에게 초대를 다시 보내 달라고 요청해 주세요.",
        finished_notice="이미 끝난 라운드라 참여할 수 없어요.",
        full_notice="이미 4명이 참여한 라운드예요.",
        open_app="Pinward에서 열기",
        code_label="초대 코드",
        code_help="Pinward 홈에서 ‘라운드 참여’를 누르고 이 코드를 입력해도 돼요.",
        install_prompt="아직 앱이 없나요?",
    ),
}
