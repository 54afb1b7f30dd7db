import os

# Pillow reads this at import. With its default, 16m, a worker keeps 20 MB after its first photo.
os.environ.setdefault("PILLOW_BLOCK_SIZE", "1m")
