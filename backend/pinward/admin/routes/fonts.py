from typing import Literal

from fastapi import APIRouter
from fastapi.responses import FileResponse

from pinward.dependencies import RuntimeDep

FONT_FILES = {
    "display": "fraunces/700Bold/Fraunces_700Bold.ttf",
    "regular": "inter/400Regular/Inter_400Regular.ttf",
    "semibold": "inter/600SemiBold/Inter_600SemiBold.ttf",
}
CACHE_HEADERS = {"Cache-Control": "public, max-age=2592000"}

router = APIRouter()


@router.get("/fonts/{face}.ttf")
async def get_font(
    runtime: RuntimeDep, face: Literal["display", "regular", "semibold"]
) -> FileResponse:
    path = runtime.settings.font_directory / FONT_FILES[face]
    return FileResponse(path, media_type="font/ttf", headers=CACHE_HEADERS)
