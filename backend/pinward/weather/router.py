from fastapi import APIRouter

from pinward.auth.dependencies import REQUIRE_SIGN_IN
from pinward.dependencies import RuntimeDep, TransactionDep
from pinward.weather import service
from pinward.weather.schemas import CourseWeather

router = APIRouter(tags=["weather"], dependencies=[REQUIRE_SIGN_IN])


@router.get("/courses/{course_id}/weather")
def get_course_weather(
    transaction: TransactionDep, runtime: RuntimeDep, course_id: str
) -> CourseWeather:
    return service.get_course_weather(transaction, runtime.services.weather_feed, course_id)
