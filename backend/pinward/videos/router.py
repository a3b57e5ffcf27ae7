from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import FileResponse

from pinward.auth.dependencies import CurrentUser
from pinward.dependencies import TransactionDep
from pinward.videos import service
from pinward.videos.schemas import VideoOptions, VideoStatus

MEDIA_TYPE = "video/mp4"

router = APIRouter(tags=["videos"])


@router.post("/rounds/{round_id}/videos")
def request_video(
    transaction: TransactionDep, user: CurrentUser, round_id: str, options: VideoOptions
) -> VideoStatus:
    return VideoStatus.model_validate(service.request_video(transaction, user, round_id, options))


@router.get("/videos/{video_id}")
def get_video(transaction: TransactionDep, user: CurrentUser, video_id: str) -> VideoStatus:
    return VideoStatus.model_validate(service.load_export(transaction, user, video_id))


@router.delete("/videos/{video_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_video(transaction: TransactionDep, user: CurrentUser, video_id: str) -> None:
    service.delete_video(transaction, user, video_id)


@router.get(
    "/videos/{video_id}/file",
    response_class=FileResponse,
    responses={HTTPStatus.OK.value: {"content": {MEDIA_TYPE: {}}}},
)
def get_video_file(transaction: TransactionDep, user: CurrentUser, video_id: str) -> FileResponse:
    path = service.get_video_path(transaction, user, video_id)
    return FileResponse(path, media_type=MEDIA_TYPE, headers={"Cache-Control": "private, no-store"})
