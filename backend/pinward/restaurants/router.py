from fastapi import APIRouter

from pinward.auth.dependencies import REQUIRE_SIGN_IN
from pinward.dependencies import TransactionDep
from pinward.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from pinward.restaurants import service
from pinward.restaurants.schemas import NearbyRestaurant
from pinward.schemas import Page

router = APIRouter(tags=["restaurants"], dependencies=[REQUIRE_SIGN_IN])


@router.get("/courses/{course_id}/restaurants")
def list_restaurants(
    transaction: TransactionDep,
    course_id: str,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[NearbyRestaurant]:
    return service.get_restaurant_page(transaction, course_id, cursor, limit)
