import asyncio
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Path, Response
from fastapi.responses import FileResponse

from pinward.assets.files import get_asset_path, render_requested_asset
from pinward.assets.packages import build_course_package, compute_package_etag
from pinward.assets.schemas import ElevationGrid, SlopeGrid
from pinward.assets.urls import ASSET_DIRECTORY, DIGEST_LENGTH, build_asset_directory
from pinward.auth.dependencies import REQUIRE_SIGN_IN
from pinward.courses.schemas import CoursePackage
from pinward.dependencies import RuntimeDep, TransactionDep

MEDIA_TYPES = {".webp": "image/webp", ".json": "application/json"}
IMMUTABLE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}

# Bounds the memory of rendering, and keeps the request threads free for other routes.
RENDER_POOL = ThreadPoolExecutor(max_workers=3, thread_name_prefix="render")

router = APIRouter(tags=["assets"])


@router.get(
    "/courses/{course_id}/package", dependencies=[REQUIRE_SIGN_IN], response_model=CoursePackage
)
def get_course_package(
    transaction: TransactionDep,
    course_id: str,
    if_none_match: Annotated[str, Header(include_in_schema=False)] = "",
) -> Response:
    etag = compute_package_etag(transaction, course_id)
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    if etag in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    content = build_course_package(transaction, course_id).model_dump_json()
    return Response(content, media_type="application/json", headers=headers)


@router.get(
    f"/{ASSET_DIRECTORY}/{{renderer_version}}/{{map_digest}}/{{name}}",
    response_model=SlopeGrid | ElevationGrid,
    responses={HTTPStatus.OK.value: {"content": {"image/webp": {}}}},
)
async def get_asset(
    runtime: RuntimeDep,
    renderer_version: Annotated[int, Path(ge=1, lt=10_000)],
    map_digest: Annotated[str, Path(pattern=f"^[0-9a-f]{{{DIGEST_LENGTH}}}$")],
    name: Annotated[str, Path(pattern=r"^[0-9a-z-]{1,80}\.(webp|json)$")],
) -> FileResponse:
    """Return an image or a grid by the URL that a course response gives. It needs no sign-in."""
    url = f"/{build_asset_directory(map_digest, renderer_version)}/{name}"
    path = get_asset_path(runtime.storage.media, url)
    if not path.exists():
        await asyncio.get_running_loop().run_in_executor(
            RENDER_POOL, render_requested_asset, runtime.storage, map_digest, url
        )
    return FileResponse(path, media_type=MEDIA_TYPES[path.suffix], headers=IMMUTABLE_HEADERS)
