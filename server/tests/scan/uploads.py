"""Sends images to `POST /scan`."""

from io import BytesIO

from PIL import Image

BLANK_IMAGE = Image.new("RGB", (400, 300), "white")


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


async def upload_image(device, content):
    return await device.post("/scan", files={"image": ("timetable.jpg", content, "image/jpeg")})
