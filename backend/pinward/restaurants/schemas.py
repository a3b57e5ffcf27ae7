from typing import Annotated

from pydantic import StringConstraints

from pinward.geo.schemas import Position

MAX_RESTAURANT_NAME_LENGTH = 100
MAX_CATEGORY_LENGTH = 40
MAX_PHONE_LENGTH = 40


class RestaurantDraft(Position):
    name: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True, min_length=1, max_length=MAX_RESTAURANT_NAME_LENGTH
        ),
    ]
    category: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_CATEGORY_LENGTH)
    ]
    phone: Annotated[
        str | None, StringConstraints(pattern=r"^\+?[0-9 ()-]{3,}$", max_length=MAX_PHONE_LENGTH)
    ] = None


class NearbyRestaurant(Position):
    id: str
    name: str
    category: str
    phone: str | None
    distance_m: int
