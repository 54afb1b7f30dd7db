"""The files of a pack. Each is small, so that a phone can resume and stay responsive."""

import hashlib
import struct
from collections.abc import Iterable, Iterator, Sequence
from contextlib import suppress
from itertools import islice

from pydantic import TypeAdapter

from rollcall.core.storage import get_storage
from rollcall.packs.schemas import PackedPark, PackPart, PackPartKind
from rollcall.packs.tiles.grid import Tile

PARKS_PER_PART = 250
TILES_PER_PART = 64
# Precedes each image in a `tiles` part: zoom, x, y and the image's length, big-endian.
TILE_HEADER = struct.Struct(">BIII")

PARK_LIST = TypeAdapter(list[PackedPark])


def encode_park_parts(parks: Sequence[PackedPark]) -> Iterator[bytes]:
    for start in range(0, len(parks), PARKS_PER_PART):
        yield PARK_LIST.dump_json(list(parks[start : start + PARKS_PER_PART]), by_alias=True)


def encode_tile_parts(images: Iterable[tuple[Tile, bytes]]) -> Iterator[bytes]:
    entries = (TILE_HEADER.pack(*tile, len(image)) + image for tile, image in images)
    while part := b"".join(islice(entries, TILES_PER_PART)):
        yield part


def store_part(country: str, kind: PackPartKind, content: bytes) -> PackPart:
    checksum = hashlib.sha256(content).hexdigest()
    get_storage().put(_get_storage_key(country, checksum), content)
    return PackPart(kind=kind, bytes=len(content), checksum=checksum)


def read_part(country: str, checksum: str) -> bytes | None:
    try:
        return get_storage().get(_get_storage_key(country, checksum)).bytes().to_bytes()
    except FileNotFoundError:
        return None


def delete_parts(country: str, checksums: Iterable[str]) -> None:
    for checksum in checksums:
        with suppress(FileNotFoundError):
            get_storage().delete(_get_storage_key(country, checksum))


def _get_storage_key(country: str, checksum: str) -> str:
    return f"offline-packs/{country}/{checksum}"
