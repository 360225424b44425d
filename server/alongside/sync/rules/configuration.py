"""Pipelines, steps and classifications, which only leaders and staff write."""

from alongside.sync.rows import CategoryRow, DepartmentRow, HomeGroupRow, PipelineRow, StepRow
from alongside.sync.rules.base import RowT, TableRules


class ConfigurationRules(TableRules[RowT]):
    def check_write(self, row: RowT, previous: RowT | None, changed_fields: set[str]) -> None:
        self.actor.require_manager()


class CategoryRules(ConfigurationRules[CategoryRow]):
    row_type = CategoryRow


class HomeGroupRules(ConfigurationRules[HomeGroupRow]):
    row_type = HomeGroupRow


class DepartmentRules(ConfigurationRules[DepartmentRow]):
    row_type = DepartmentRow


class PipelineRules(ConfigurationRules[PipelineRow]):
    row_type = PipelineRow


class StepRules(ConfigurationRules[StepRow]):
    row_type = StepRow
    immutable_fields = frozenset({"pipeline_id"})

    def check_write(self, row: StepRow, previous: StepRow | None, changed_fields: set[str]) -> None:
        self.writer.get_row(PipelineRow, row.pipeline_id)
        super().check_write(row, previous, changed_fields)
