from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from rollcall.accounts.riders import RiderSummary
from rollcall.core.pagination import Page, PageQuery
from rollcall.core.schemas import RequestModel, ResponseModel

Stars = Annotated[int, Field(ge=1, le=5)]


class ReviewRequest(RequestModel):
    stars: Stars = Field(strict=True)
    text: str = Field(min_length=10, max_length=1000)


class ReviewsQuery(PageQuery):
    stars: Stars | None = None


class ReviewContent(ResponseModel):
    id: UUID
    stars: int
    text: str
    created_at: datetime
    updated_at: datetime


class ParkReview(ReviewContent):
    author: RiderSummary


class OwnReview(ReviewContent):
    hidden: bool


class ReviewPage(Page[ParkReview]):
    pass


class ParkRating(ResponseModel):
    avg_rating: float | None
    review_count: int
    star_counts: list[int] = Field(description="The numbers of reviews with 1 to 5 stars.")
    own_review: OwnReview | None
