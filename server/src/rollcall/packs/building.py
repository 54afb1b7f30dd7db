"""Builds a country's pack from its approved parks."""

import hashlib
from collections.abc import Iterable

from sqlalchemy import func, select

from rollcall.core.database import db, fetch_rows, run_after_commit
from rollcall.core.settings import get_settings
from rollcall.models.packs import OfflinePack
from rollcall.models.parks import IS_LISTED, Park
from rollcall.packs import parts
from rollcall.packs.schemas import PackedPark, PackPart, PackPartKind
from rollcall.packs.tiles.tile_set import TileSet, describe_tile_sources
from rollcall.parks.summaries import FACT_COLUMNS, NOTE_COLUMNS

VERSION_LENGTH = 16


def list_stale_countries() -> list[str]:
    """The countries whose pack is missing, out of date, or left without parks."""
    current = _compute_fingerprints()
    built = dict(db.execute(select(OfflinePack.country, OfflinePack.source_fingerprint)).all())
    return sorted(
        country for country in current | built if current.get(country) != built.get(country)
    )


def build_pack(country: str) -> None:
    """Does nothing if the pack is current, or if another transaction is building it."""
    lock_key = func.hashtextextended(f"offline-pack:{country}", 0)
    if not db.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return
    fingerprint = _compute_fingerprints(country).get(country)
    previous = db.get(OfflinePack, country)
    if previous and previous.source_fingerprint == fingerprint:
        return

    obsolete_checksums = _list_checksums(previous)
    if fingerprint:
        obsolete_checksums -= _list_checksums(db.merge(_assemble(country, fingerprint, previous)))
    elif previous:
        db.delete(previous)
    run_after_commit(lambda: parts.delete_parts(country, obsolete_checksums))


def _compute_fingerprints(country: str | None = None) -> dict[str, str]:
    """Every write raises a park's revision, so the count and the sum change with any of them."""
    statement = select(Park.country, func.count(), func.sum(Park.revision)).group_by(Park.country)
    rows = db.execute(statement.where(IS_LISTED, Park.country == (country or Park.country)))
    tile_sources = describe_tile_sources(get_settings().mbtiles_file)
    return {code: f"{count}:{revisions}:{tile_sources}" for code, count, revisions in rows}


def _assemble(country: str, fingerprint: str, previous: OfflinePack | None) -> OfflinePack:
    statement = select(*FACT_COLUMNS, *NOTE_COLUMNS).where(IS_LISTED, Park.country == country)
    parks = [PackedPark.model_validate(row) for row in fetch_rows(statement.order_by(Park.id))]
    tile_set = TileSet([(park.lat, park.lng) for park in parks], get_settings().mbtiles_file)
    tile_version = _compute_checksum([tile_set.description])[:VERSION_LENGTH]

    all_parts = [
        parts.store_part(country, PackPartKind.PARKS, content)
        for content in parts.encode_park_parts(parks)
    ]
    if previous and previous.tile_version == tile_version:
        all_parts += [part for part in _list_parts(previous) if part.kind is PackPartKind.TILES]
    else:
        all_parts += [
            parts.store_part(country, PackPartKind.TILES, content)
            for content in parts.encode_tile_parts(tile_set.iterate_images())
        ]

    checksum = _compute_checksum(part.checksum for part in all_parts)
    return OfflinePack(
        country=country,
        source_fingerprint=fingerprint,
        version=checksum[:VERSION_LENGTH],
        checksum=checksum,
        park_count=len(parks),
        bytes=sum(part.bytes for part in all_parts),
        tile_version=tile_version,
        tile_count=len(tile_set.tiles),
        max_zoom=max(tile.zoom for tile in tile_set.tiles),
        parts=[part.model_dump(mode="json") for part in all_parts],
    )


def _list_parts(pack: OfflinePack) -> list[PackPart]:
    return [PackPart.model_validate(part) for part in pack.parts]


def _list_checksums(pack: OfflinePack | None) -> set[str]:
    return {part.checksum for part in _list_parts(pack)} if pack else set()


def _compute_checksum(texts: Iterable[str]) -> str:
    return hashlib.sha256("".join(texts).encode()).hexdigest()
