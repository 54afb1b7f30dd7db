"""The Celery entry: `celery -A rollcall.worker worker` and `celery -A rollcall.worker beat`."""

from celery import Celery

from rollcall.app import create_app

celery: Celery = create_app().extensions["celery"]
