from fastapi import APIRouter

from pinward.auth.dependencies import REQUIRE_SIGN_IN
from pinward.courses import service
from pinward.courses.schemas import CourseDetail
from pinward.dependencies import TransactionDep

router = APIRouter(tags=["courses"], dependencies=[REQUIRE_SIGN_IN])


@router.get("/courses/{course_id}")
def get_course(transaction: TransactionDep, course_id: str) -> CourseDetail:
    return service.get_course_detail(transaction, course_id)
