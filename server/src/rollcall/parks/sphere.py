import math


def compute_unit_vector(lat: float, lng: float) -> list[float]:
    """The point on the unit sphere, as the column `Park.position` stores it."""
    lat_radians, lng_radians = math.radians(lat), math.radians(lng)
    return [
        math.cos(lat_radians) * math.cos(lng_radians),
        math.cos(lat_radians) * math.sin(lng_radians),
        math.sin(lat_radians),
    ]
