"""Seeded distortions that make a rendered sheet look like a phone's photo of it."""

from io import BytesIO

import cv2
import numpy as np
from PIL import Image, ImageFilter

DESK_COLOR = (112, 88, 66)
PAPER_TINT = (0.92, 0.9, 0.85)


def tilt_sheet(image, seed):
    """Lay the sheet on a desk, turned by up to 7 degrees and seen at an angle."""
    generator = np.random.default_rng(seed)
    size = np.array(image.size)
    corners = np.array([[0, 0], [1, 0], [1, 1], [0, 1]]) * size
    rotation = cv2.getRotationMatrix2D((0, 0), generator.uniform(-7, 7), 1)[:, :2]
    moved = (corners + generator.uniform(-0.04, 0.04, (4, 2)) * size) @ rotation.T
    margin = 0.04 * size.max()
    moved += margin - moved.min(axis=0)
    pixels = cv2.warpPerspective(
        np.asarray(image),
        cv2.getPerspectiveTransform(np.float32(corners), np.float32(moved)),
        (moved.max(axis=0) + margin).astype(int).tolist(),
        flags=cv2.INTER_CUBIC,
        borderValue=DESK_COLOR,
    )
    return Image.fromarray(pixels)


def cast_shadow(image, seed):
    """Tint the paper and darken one side of a random line by 40%."""
    angle = np.random.default_rng(seed).uniform(0, 2 * np.pi)
    y, x = np.ogrid[-1 : 1 : image.height * 1j, -1 : 1 : image.width * 1j]
    shade = np.clip((x * np.cos(angle) + y * np.sin(angle) - 0.2) * 15, 0, 1)
    light = (1 - 0.4 * shade)[..., np.newaxis] * PAPER_TINT
    return Image.fromarray(np.uint8(np.asarray(image) * light))


def add_camera_noise(image, seed):
    blurred = np.asarray(image.filter(ImageFilter.GaussianBlur(0.8)))
    noise = np.random.default_rng(seed).normal(0, 4, (image.height, image.width, 1))
    return Image.fromarray(np.uint8(np.clip(blurred + noise, 0, 255)))


def recompress_image(image, *, max_side=1600, quality=60):
    """Shrink and re-encode `image` as a messenger does."""
    image = image.copy()
    image.thumbnail((max_side, max_side))
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=quality)
    return Image.open(buffer)


def photograph_sheet(image, seed):
    return add_camera_noise(cast_shadow(tilt_sheet(image, seed), seed), seed)
