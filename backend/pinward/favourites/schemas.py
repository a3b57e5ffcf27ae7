from pinward.schemas import Schema


class FavouriteStatus(Schema):
    is_favourite: bool
