"""Decodes a validated upload into upright RGB pixels."""

from PIL import Image, ImageOps


class CorruptImageError(Exception):
    """The image has a valid header and invalid pixel data."""


def decode_image(image: Image.Image, *, max_side: int) -> Image.Image:
    """Return `image` in RGB, turned as its EXIF data says, with no side over `max_side` pixels."""
    try:
        image.load()
        ImageOps.exif_transpose(image, in_place=True)
    except (OSError, SyntaxError, ValueError) as error:
        raise CorruptImageError(type(error).__name__) from None
    mode = "RGBA" if image.has_transparency_data else "RGB"
    if image.mode != mode:
        image = image.convert(mode)
    image.thumbnail((max_side, max_side), Image.Resampling.HAMMING)
    if mode == "RGB":
        return image
    # Transparent pixels usually hold black, which would hide black text.
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image)
    return background
