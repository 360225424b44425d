import math
from dataclasses import dataclass
from typing import Annotated, ClassVar

from fastapi import Depends, Query


@dataclass(frozen=True)
class Pagination:
    limit: ClassVar[int] = 50

    page: Annotated[int, Query(ge=1, le=100_000)] = 1

    @property
    def offset(self) -> int:
        return (self.page - 1) * self.limit

    def count_pages(self, total_count: int) -> int:
        return max(1, math.ceil(total_count / self.limit))


PaginationDependency = Annotated[Pagination, Depends()]
