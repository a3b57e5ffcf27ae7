"""Reviews by invented golfers."""

from datetime import timedelta

from dev.backend.demo.catalogue import PINE_LAKE
from dev.backend.demo.specs import CourseSpec
from pinward.courses.models import Course
from pinward.reviews.models import Review
from pinward.reviews.service import update_course_rating
from pinward.storage import Transaction
from pinward.users.models import User
from pinward.users.service import get_or_create_user

REVIEWER_NAMES = (
    *("Minjun K.", "Seoyeon P.", "Daniel R.", "주말골퍼", "Hana L.", "Jiho C.", "Emma W."),
    *("Doyun S.", "버디사냥꾼", "Yuna J.", "Tom H.", "Haruki M.", "Subin O.", "백돌이탈출"),
    *("Grace Y.", "Junseo B.", "Marco D.", "Chaewon N.", "새벽티오프", "Oliver T.", "Eunwoo H."),
    *("Mei L.", "Taeyang G.", "Sarah F.", "싱글가자", "Woojin A."),
)

PINE_LAKE_REVIEWS = (
    (5, "Quick, true greens. Take one more club into Lake 1: it climbs more than it looks."),
    (5, "The pond on the opening hole gets your attention. Aim at the bunkers and let it fade."),
    (4, "Pine is the tightest nine, so leave the driver in the bag on the 2nd and 6th. We waited "
        "ten minutes at the turn on a Saturday, but the noodles at the halfway house made up for "
        "it. Lake 7 is the best par 5 I have played this year: go for it and the water is in "
        "play, lay up and you have a wedge to a two-tier green."),
    (5, "그린이 빠르고 관리가 훌륭합니다. 레이크 6번은 한 클럽 길게 보세요."),
    (5, "Valley is short but never easy. Finish there if you can, the last hole is a beauty."),
    (4, "Miss the tier and you will three-putt. Check the slope map from the fairway."),
)  # fmt: skip

GENERAL_REVIEWS = (
    (5, "Immaculate fairways, and we were round in four and a half hours."),
    (4, "Wide off the tee, tricky around the greens. Good for a mixed group."),
    (5, "Each hole has its own patch of woods. You hardly see another group."),
    (4, "The bunkers are well placed and the sand is soft. Bring a high-bounce wedge."),
    (3, "Lovely layout, but slow on a weekend. We waited on every par 3."),
    (5, "페어웨이가 양탄자 같아요. 직원분들도 친절해서 또 올 생각입니다."),
    (4, "Stay below the hole. Downhill putts do not stop."),
    (5, "Book the first tee time. Mist on the ponds and nobody ahead of you."),
    (4, "The forward tees are well thought out, not just moved up the fairway."),
    (5, "A fair test from the whites and a real one from the blacks."),
    (4, "티 간격이 여유로워 밀리지 않았습니다. 그늘집 가격은 조금 비싼 편."),
    (3, "The greens had just been sanded. Ask before you book."),
    (5, "My best round of the year, so I may be biased."),
    (4, "The wind picks up after lunch and the finish gets much harder."),
    (5, "Every par 3 needs a different club. That is rare."),
    (4, "Good practice green, the same speed as the course."),
    (5, "Drains very well. We played the morning after a storm with no mud."),
    (5, ""),
    (4, "The rough is thick in summer. Bring spare balls."),
    (5, "Worth the drive. We have already booked again."),
)


def create_reviewers(transaction: Transaction) -> list[User]:
    users = []
    for index, name in enumerate(REVIEWER_NAMES):
        user = get_or_create_user(transaction, f"reviewer{index + 1}@example.com")
        user.display_name = name
        users.append(user)
    return users


def create_reviews(
    transaction: Transaction, spec: CourseSpec, course: Course, reviewers: list[User]
) -> None:
    rng = spec.create_rng("reviews")
    entries = [GENERAL_REVIEWS[index] for index in rng.permutation(len(GENERAL_REVIEWS))]
    if spec is PINE_LAKE:
        entries = [*PINE_LAKE_REVIEWS, *entries]
    else:
        entries = entries[: rng.integers(4, 12) if spec.design else rng.integers(0, 4)]
    first_reviewer_index = 0 if spec is PINE_LAKE else int(rng.integers(len(reviewers)))
    for index, (rating, text) in enumerate(entries):
        created_at = transaction.now - timedelta(days=2 + index * 6)
        transaction.session.add(
            Review(
                course_id=course.id,
                user_id=reviewers[(first_reviewer_index + index) % len(reviewers)].id,
                rating=rating,
                text=text,
                created_at=created_at,
                updated_at=created_at,
            )
        )
    update_course_rating(transaction, course.id)
