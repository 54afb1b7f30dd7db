"""Checks an uploaded image and re-encodes it as JPEG without metadata."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError
from pillow_heif import register_heif_opener

from rollcall.core.errors import ApiError

register_heif_opener()

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_PIXELS = 50_000_000
FULL_EDGE_PIXELS = 2048
THUMBNAIL_EDGE_PIXELS = 480
JPEG_QUALITY = 82
# Pillow's JPEG decoder also opens the multi-picture (MPO) files that phones write.
ACCEPTED_FORMATS = ("JPEG", "HEIF")
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class EncodedPhoto:
    full: bytes
    thumbnail: bytes
    width: int
    height: int


def encode_photo(upload: bytes) -> EncodedPhoto:
    if len(upload) > MAX_UPLOAD_BYTES:
        message = f"The photo exceeds {MAX_UPLOAD_BYTES} bytes"
        raise ApiError(413, "payload_too_large", message, max_bytes=MAX_UPLOAD_BYTES)
    image = _convert_to_srgb(_decode_image(upload))
    # A comment survives saving unless `info` is emptied.
    image.info.clear()
    full, (width, height) = _encode_jpeg(image), image.size
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return EncodedPhoto(full, _encode_jpeg(image), width, height)


def _decode_image(upload: bytes) -> Image.Image:
    """Return the image upright, with its longest edge at most FULL_EDGE_PIXELS."""
    try:
        image = Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXELS:
            raise Image.DecompressionBombError
        image.thumbnail((FULL_EDGE_PIXELS, FULL_EDGE_PIXELS))
        image.load()
        return _rotate_upright(image)
    except Image.DecompressionBombError as error:
        message = f"The photo exceeds {MAX_PIXELS} pixels"
        raise ApiError(422, "photo_too_many_pixels", message) from error
    except UnidentifiedImageError as error:
        raise ApiError(422, "photo_unsupported", "The file is not a JPEG or HEIC image") from error
    except (OSError, EOFError, ValueError, SyntaxError, RuntimeError) as error:
        raise ApiError(
            422, "photo_damaged", f"The photo is truncated or damaged: {error}"
        ) from error


def _rotate_upright(image: Image.Image) -> Image.Image:
    """`ImageOps.exif_transpose` also rewrites the other EXIF tags, and fails on a malformed one."""
    # KeyError: upright or absent. IndexError: the tag has no value.
    with suppress(KeyError, IndexError):
        orientation = image.getexif()[ExifTags.Base.Orientation]
        return image.transpose(TRANSPOSITIONS_BY_ORIENTATION[orientation])
    return image


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    if profile := image.info.get("icc_profile"):
        # A profile that does not fit the pixels is ignored, as image viewers do.
        with suppress(ImageCms.PyCMSError):
            srgb = ImageCms.createProfile("sRGB")
            image = (
                ImageCms.profileToProfile(image, BytesIO(profile), srgb, outputMode="RGB") or image
            )
    # `convert` would copy an image that already is RGB.
    return image if image.mode == "RGB" else image.convert("RGB")


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
