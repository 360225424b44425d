from datetime import datetime
from typing import NamedTuple

from alongside.people.schemas import Timeline
from alongside.sync.rows import TaskRow, TimelineRow


class TimelineEntry(NamedTuple):
    time: datetime
    row: TimelineRow | TaskRow


def merge_timeline(timeline: Timeline) -> list[TimelineEntry]:
    """Return the rows of every kind in one list, newest first."""
    entries = [
        *(TimelineEntry(row.created_at, row) for row in timeline.notes),
        *(TimelineEntry(row.created_at, row) for row in timeline.voice_notes),
        *(TimelineEntry(row.created_at, row) for row in timeline.tasks),
        *(TimelineEntry(row.occurred_at, row) for row in timeline.interactions),
        *(TimelineEntry(row.at, row) for row in timeline.step_changes),
    ]
    return sorted(entries, key=lambda entry: entry.time, reverse=True)
