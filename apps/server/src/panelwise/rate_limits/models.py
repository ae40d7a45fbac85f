from datetime import datetime

from sqlalchemy import DateTime
from sqlalchemy.orm import Mapped, mapped_column

from panelwise.database import Base


class RequestCounter(Base):
    """The number of requests in the fixed window that ends at `expires_at`."""

    __tablename__ = "request_counters"

    counter_key: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), primary_key=True)
    request_count: Mapped[int]
