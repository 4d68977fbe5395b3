"""Validates an uploaded image from its header, before any pixel is decoded."""

from io import BytesIO

from PIL import Image

from lusoma.errors import ApiError

MAX_IMAGE_BYTES = 4 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
_FORMATS = ("JPEG", "PNG", "WEBP")


def open_image(content: bytes) -> Image.Image:
    if len(content) > MAX_IMAGE_BYTES:
        raise ApiError(413, "image_too_large", f"The image exceeds {MAX_IMAGE_BYTES} bytes.")
    too_many_pixels = ApiError(
        413, "image_too_large", f"The image exceeds {MAX_PIXEL_COUNT} pixels."
    )
    try:
        image = Image.open(BytesIO(content), formats=_FORMATS)
    except Image.DecompressionBombError:
        raise too_many_pixels from None
    except OSError:
        raise ApiError(415, "unsupported_image", "The image must be JPEG, PNG or WebP.") from None
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise too_many_pixels
    return image
