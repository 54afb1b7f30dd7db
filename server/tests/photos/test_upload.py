from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from rollcall.core.storage import get_storage
from rollcall.photos.tasks import delete_orphaned_photo_files
from tests.factories import RideSessionFactory
from tests.photos.uploads import encode_image, upload_photo

# Later than the modification time of any file that a test writes.
FAR_FUTURE = datetime(2200, 1, 1, tzinfo=UTC)


@pytest.fixture
def round_trip(client, park):
    def upload_and_download(content, size="full"):
        photo_id = upload_photo(client, content, parkId=park.id).json["id"]
        return Image.open(BytesIO(client.get(f"/photos/{photo_id}?size={size}").data))

    return upload_and_download


def encode_camera_jpeg():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (33.0, 59.0, 14.0)
    return encode_image(exif=exif, comment=b"home", xmp=b"<x:xmpmeta/>")


def list_stored_paths(storage_key):
    directory = storage_key.rpartition("/")[0]
    paths = [file["path"] for file in get_storage().list(directory).collect()]
    return [path for path in paths if path.startswith(storage_key)]


def test_orientation_is_applied(round_trip):
    assert round_trip(encode_camera_jpeg()).size == (200, 400)


def test_malformed_exif_tag_does_not_affect_the_orientation(round_trip):
    rational_latitude, ascii_latitude = b"\x00\x02\x00\x05", b"\x00\x02\x00\x02"
    content = encode_camera_jpeg().replace(rational_latitude, ascii_latitude, 1)

    assert round_trip(content).size == (200, 400)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL.TiffImagePlugin")
def test_malformed_orientation_is_ignored(round_trip):
    short_orientation = b"\x01\x12\x00\x03\x00\x00\x00\x01"
    rational_orientation = b"\x01\x12\x00\x05\x00\x00\x00\x01"
    content = encode_camera_jpeg().replace(short_orientation, rational_orientation, 1)

    assert round_trip(content).size == (400, 200)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_metadata_is_removed(round_trip, size):
    assert not round_trip(encode_camera_jpeg(), size).info.keys() & {"exif", "xmp", "comment"}


def test_heic_named_jpg_is_stored_as_jpeg(round_trip):
    assert round_trip(encode_image(image_format="HEIF")).format == "JPEG"


def test_mpo_is_stored_as_jpeg(round_trip):
    second_frame = Image.new("RGB", (400, 200))
    content = encode_image(image_format="MPO", save_all=True, append_images=[second_frame])

    assert round_trip(content).format == "JPEG"


def test_unreadable_color_profile_is_ignored(round_trip):
    assert round_trip(encode_image(icc_profile=b"not a profile")).size == (400, 200)


@pytest.mark.parametrize(("size", "expected"), [("full", (2048, 1024)), ("thumbnail", (480, 240))])
def test_large_photo_is_scaled_down(round_trip, size, expected):
    assert round_trip(encode_image((4000, 2000)), size).size == expected


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: bytes(11 * 1024 * 1024), "payload_too_large"),
        (lambda: encode_image((8000, 6500)), "photo_too_many_pixels"),
        (lambda: encode_image()[:-500], "photo_damaged"),
        (lambda: encode_image(image_format="HEIF")[:-20], "photo_damaged"),
        (lambda: encode_image(image_format="PNG"), "photo_unsupported"),
        (lambda: b"not an image", "photo_unsupported"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(client, park, build_content, expected_code):
    assert upload_photo(client, build_content(), parkId=park.id).json["code"] == expected_code


def test_retried_upload_stores_one_photo(client, park):
    photo_id = uuid4()
    for _ in range(2):
        upload_photo(client, id=photo_id, parkId=park.id)

    assert len(client.get(f"/parks/{park.id}/photos").json["items"]) == 1


def test_session_holds_five_photos(client, rider):
    session = RideSessionFactory(user=rider)

    statuses = [upload_photo(client, sessionId=session.id).status_code for _ in range(6)]

    assert statuses == [200] * 5 + [409]


def test_upload_to_another_riders_session_is_refused(client):
    assert upload_photo(client, sessionId=RideSessionFactory().id).status_code == 404


def test_deleting_a_session_deletes_its_photo_files(client, rider):
    session = RideSessionFactory(user=rider)
    storage_key = upload_photo(client, sessionId=session.id).json["storageKey"]

    client.delete(f"/sessions/{session.id}")

    assert list_stored_paths(storage_key) == []


def test_task_deletes_only_files_without_a_row(client, park, clock):
    storage_key = upload_photo(client, parkId=park.id).json["storageKey"]
    get_storage().put("photos/00/orphan.full.jpg", b"orphan")
    clock.move_to(FAR_FUTURE)

    delete_orphaned_photo_files()

    assert (len(list_stored_paths(storage_key)), list_stored_paths("photos/00/orphan")) == (2, [])


def test_task_keeps_a_file_whose_row_may_still_commit(clock):
    path = "photos/00/recent.full.jpg"
    get_storage().put(path, b"recent")
    clock.move_to(get_storage().head(path)["last_modified"] + timedelta(minutes=5))

    delete_orphaned_photo_files()

    assert list_stored_paths("photos/00/recent") == [path]
