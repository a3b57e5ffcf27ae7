"""Files that the server stores, addressed by a path relative to MEDIA_DIRECTORY."""

import uuid
from pathlib import Path

PUBLIC_DIRECTORY = "public"
PUBLIC_URL_PREFIX = "/media"


class MediaStore:
    """Only files under `PUBLIC_DIRECTORY` are served without a route of their own."""

    def __init__(self, root: Path) -> None:
        self._root = root.resolve()

    def get_path(self, relative_path: str) -> Path:
        path = (self._root / relative_path).resolve()
        if not path.is_relative_to(self._root):
            raise ValueError(f"relative_path {relative_path!r} is outside the media directory")
        return path

    def write_file(self, relative_path: str, content: bytes) -> None:
        """Write atomically, so that a reader never sees part of a file."""
        path = self.get_path(relative_path)
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_name(f".{uuid.uuid4().hex}.tmp")
        temporary_path.write_bytes(content)
        temporary_path.replace(path)

    def delete_file(self, relative_path: str) -> None:
        self.get_path(relative_path).unlink(missing_ok=True)


def get_public_url(relative_path: str) -> str:
    """Return the root-relative URL of a file under `PUBLIC_DIRECTORY`."""
    return PUBLIC_URL_PREFIX + relative_path.removeprefix(PUBLIC_DIRECTORY)
