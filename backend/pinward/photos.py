"""Uploaded photos, re-encoded so that only pixels are published."""

import io

from PIL import Image, ImageOps

from pinward.database import generate_id
from pinward.errors import InvalidRequestError
from pinward.media import PUBLIC_DIRECTORY
from pinward.storage import Transaction

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_SOURCE_PIXELS = 50_000_000
MAX_SIZE = (1600, 1600)
JPEG_QUALITY = 85


class InvalidPhotoError(InvalidRequestError):
    code = "invalid_photo"


def replace_photo(
    transaction: Transaction, old_path: str | None, content: bytes | None
) -> str | None:
    """Store `content`, if any, and return its media path. `old_path` is deleted on commit."""
    new_path = None if content is None else _store_photo(transaction, content)
    if old_path is not None:
        transaction.run_after_commit(lambda: transaction.media.delete_file(old_path))
    return new_path


def _store_photo(transaction: Transaction, content: bytes) -> str:
    output = io.BytesIO()
    _decode_photo(content).save(output, "JPEG", quality=JPEG_QUALITY)
    path = f"{PUBLIC_DIRECTORY}/photos/{generate_id()}.jpg"
    transaction.media.write_file(path, output.getvalue())
    transaction.run_after_rollback(lambda: transaction.media.delete_file(path))
    return path


def _decode_photo(content: bytes) -> Image.Image:
    try:
        with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_SOURCE_PIXELS:
                raise InvalidPhotoError(f"the image has more than {MAX_SOURCE_PIXELS} pixels")
            image = ImageOps.exif_transpose(source).convert("RGBA")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidPhotoError("the file is not a readable JPEG, PNG or WebP image") from error
    image.thumbnail(MAX_SIZE)
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(image, mask=image)
    return flattened
