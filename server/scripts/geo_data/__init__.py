"""Builds the files in rollcall/geo/data from Natural Earth and GeoNames."""
