"""Vectorized distances over the few tens of kilometres that separate neighbouring places."""

import math

import numpy as np
from numpy.typing import NDArray

KILOMETERS_PER_DEGREE = 111.195


def compute_distances_km(
    lat: float, lng: float, lats: NDArray[np.float64], lngs: NDArray[np.float64]
) -> NDArray[np.float64]:
    """Return the equirectangular distance from (`lat`, `lng`) to each of `lats`, `lngs`."""
    lng_offsets = (lngs - lng + 180) % 360 - 180
    return KILOMETERS_PER_DEGREE * np.hypot(lats - lat, lng_offsets * math.cos(math.radians(lat)))
