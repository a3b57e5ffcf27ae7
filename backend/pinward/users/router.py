from fastapi import APIRouter

from pinward.auth.dependencies import CurrentUser
from pinward.users import service
from pinward.users.schemas import Profile, ProfileUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
def get_profile(user: CurrentUser) -> Profile:
    return Profile.model_validate(user)


@router.patch("/me")
def update_profile(user: CurrentUser, update: ProfileUpdate) -> Profile:
    return Profile.model_validate(service.update_profile(user, update))
