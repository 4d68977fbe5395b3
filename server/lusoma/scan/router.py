from fastapi import APIRouter, UploadFile
from starlette.formparsers import MultiPartParser

from lusoma.auth.dependencies import CurrentCaller
from lusoma.body_limits import create_route_class
from lusoma.context import Context
from lusoma.errors import ApiError, describe_errors
from lusoma.model_client import ModelUnavailableError
from lusoma.scan.decoding import CorruptImageError
from lusoma.scan.schemas import ScanResponse
from lusoma.scan.upload import MAX_IMAGE_BYTES, open_image

# The image plus the multipart boundaries and headers.
MAX_BODY_BYTES = MAX_IMAGE_BYTES + 16 * 1024

# Starlette writes an upload larger than this to a temporary file.
MultiPartParser.spool_max_size = MAX_BODY_BYTES

router = APIRouter(tags=["scan"], route_class=create_route_class(max_body_bytes=MAX_BODY_BYTES))


@router.post("/scan", responses=describe_errors(400, 401, 413, 415, 422, 429, 503))
async def scan_timetable(
    image: UploadFile, caller: CurrentCaller, context: Context
) -> ScanResponse:
    await context.rate_limiter.enforce_limit(
        context.settings.scan_rate_limit, key=f"scan:{caller.user_id}"
    )
    try:
        entries = await context.timetable_reader.read_entries(open_image(await image.read()))
    except CorruptImageError as error:
        raise ApiError(422, "unreadable_image", "The image data is corrupt.") from error
    except ModelUnavailableError as error:
        raise ApiError(503, "model_unavailable", f"The model server failed: {error}.") from error
    if not entries:
        raise ApiError(422, "unreadable_image", "No timetable was found in the image.")
    return ScanResponse(entries=entries)
