import math

EARTH_RADIUS_METERS = 6_371_008.8


def compute_distance_meters(lat_a: float, lng_a: float, lat_b: float, lng_b: float) -> float:
    """Great-circle distance by the haversine formula; arguments are in degrees."""
    haversine = (
        math.sin(math.radians(lat_b - lat_a) / 2) ** 2
        + math.cos(math.radians(lat_a))
        * math.cos(math.radians(lat_b))
        * math.sin(math.radians(lng_b - lng_a) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * math.asin(min(1.0, math.sqrt(haversine)))
