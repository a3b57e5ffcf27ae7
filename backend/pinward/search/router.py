from typing import Annotated

from fastapi import APIRouter, Depends, Query

from pinward.auth.dependencies import REQUIRE_SIGN_IN
from pinward.dependencies import RuntimeDep, TransactionDep
from pinward.errors import InvalidRequestError
from pinward.geo.schemas import Position
from pinward.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from pinward.schemas import Latitude, Longitude, Page
from pinward.search import service
from pinward.search.index import SearchFilter
from pinward.search.schemas import CourseSearchResult

MAX_QUERY_LENGTH = 100

router = APIRouter(tags=["courses"], dependencies=[REQUIRE_SIGN_IN])


async def parse_search_filter(
    text: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)] = "",
    country: Annotated[str | None, Query(pattern="^[A-Z]{2}$")] = None,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> SearchFilter:
    if lat is not None and lng is not None:
        return SearchFilter(text, country, near=Position(lat=lat, lng=lng))
    if lat is not None or lng is not None:
        raise InvalidRequestError("lat and lng must be given together")
    return SearchFilter(text, country)


@router.get("/courses")
def find_courses(
    transaction: TransactionDep,
    runtime: RuntimeDep,
    search: Annotated[SearchFilter, Depends(parse_search_filter)],
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[CourseSearchResult]:
    """Best match first, then nearest first, then domestic and mapped courses first."""
    return service.find_courses(transaction, runtime.course_index_cache, search, cursor, limit)
