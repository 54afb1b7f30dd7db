"""Lays out a country's states as SVG paths: the main region, above rows of insets."""

from functools import cache

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from rollcall.geo.states import list_state_outlines
from rollcall.stats.regions import Region, split_regions
from rollcall.stats.schemas import StateMap, StateMapInset, StateMapShape

# Lengths are in map units. A phone draws about three of them in one point.
MAP_WIDTH = 1000
MAX_MAIN_HEIGHT = 900
INSET_SIZE = 184
INSETS_PER_ROW = 5
INSET_GAP = 16
MAIN_PADDING = 4
INSET_PADDING = 12
TOLERANCE = 0.9
MIN_ISLAND_AREA = 6

# Fine enough for Singapore; the projected outlines are simplified again at their final scale.
SOURCE_TOLERANCE_DEGREES = 0.0005


def _format_ring(ring: shapely.LinearRing) -> str:
    points = np.rint(shapely.get_coordinates(ring)[:-1]).astype(int)
    offsets = " ".join(map(str, np.diff(points, axis=0).ravel())).replace(" -", "-")
    return f"M{points[0, 0]} {points[0, 1]}l{offsets}z"


def _format_path(geometry: BaseGeometry) -> str:
    parts = sorted(shapely.get_parts(geometry), key=shapely.area, reverse=True)
    visible_parts = parts[:1] + [part for part in parts[1:] if part.area >= MIN_ISLAND_AREA]
    return "".join(map(_format_ring, shapely.get_rings(shapely.simplify(visible_parts, TOLERANCE))))


def _fit_region(region: Region, frame: StateMapInset, padding: int) -> list[StateMapShape]:
    bounds = np.reshape(region.bounds, (2, 2))
    frame_size = np.array([frame.width, frame.height])
    scale = np.min((frame_size - 2 * padding) / (bounds[1] - bounds[0]))
    offset = np.array([frame.x, frame.y]) + frame_size / 2 - scale * bounds.mean(axis=0)
    return [
        StateMapShape(
            id=state.id,
            name=state.name,
            path=_format_path(shapely.transform(state.geometry, lambda xy: xy * scale + offset)),
        )
        for state in region.states
    ]


def _build_inset_frame(index: int, top: int) -> StateMapInset:
    row, column = divmod(index, INSETS_PER_ROW)
    step = INSET_SIZE + INSET_GAP
    x, y = MAIN_PADDING + column * step, top + INSET_GAP + row * step
    return StateMapInset(x=x, y=y, width=INSET_SIZE, height=INSET_SIZE)


@cache
def build_state_map(country: str) -> StateMap:
    outlines = list_state_outlines(country, SOURCE_TOLERANCE_DEGREES)
    if not outlines:
        return StateMap(width=MAP_WIDTH, height=0, states=[], insets=[])

    main_region, remote_regions = split_regions(outlines)
    left, upper, right, lower = main_region.bounds
    main_scale = min(MAP_WIDTH / (right - left), MAX_MAIN_HEIGHT / (lower - upper))
    main_height = round(main_scale * (lower - upper)) + 2 * MAIN_PADDING
    main_frame = StateMapInset(x=0, y=0, width=MAP_WIDTH, height=main_height)
    insets = [_build_inset_frame(index, main_height) for index in range(len(remote_regions))]

    shapes = _fit_region(main_region, main_frame, MAIN_PADDING)
    for region, frame in zip(remote_regions, insets, strict=True):
        shapes += _fit_region(region, frame, INSET_PADDING)
    height = max(frame.y + frame.height for frame in [main_frame, *insets]) + MAIN_PADDING
    return StateMap(width=MAP_WIDTH, height=height, states=shapes, insets=insets)
