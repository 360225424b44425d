"""The figures of the Overview page."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import TypeVar
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from alongside.auth.caller import Actor
from alongside.console.church_names import load_steps_by_pipeline
from alongside.models import Enrollment, Interaction, Member, Person, Pipeline, Step, Task
from alongside.sync.scope import build_scope_condition, select_visible

WEEK_COUNT = 12
SECONDS_PER_DAY = 24 * 60 * 60

KeyT = TypeVar("KeyT")


@dataclass(frozen=True)
class Workload:
    #: None for the people and tasks that have no active assignee.
    member: Member | None
    people_count: int
    overdue_task_count: int


@dataclass(frozen=True)
class Overview:
    people_counts_by_step: dict[Pipeline, dict[Step, int]]
    #: Keyed by each week's Monday, oldest first. Imported people are not new.
    new_people_by_week: dict[date, int]
    #: Of those new people who have been contacted; None if there are none.
    median_days_to_contact: float | None
    uncontacted_count: int
    workloads: list[Workload]


def build_overview(session: Session, actor: Actor, now: datetime, time_zone: ZoneInfo) -> Overview:
    today = now.astimezone(time_zone).date()
    mondays = [
        today - timedelta(days=today.weekday(), weeks=age) for age in reversed(range(WEEK_COUNT))
    ]
    week_starts = [datetime.combine(monday, time.min, time_zone) for monday in mondays]
    is_new = and_(
        build_scope_condition(Person, actor), ~Person.imported, Person.created_at >= week_starts[0]
    )
    week_number = func.width_bucket(Person.created_at, array(week_starts))
    counts_by_week_number = _count_rows(session, week_number, is_new)
    median_days, contacted_count = _measure_first_contact(session, is_new)
    return Overview(
        people_counts_by_step=_count_people_by_step(session, actor),
        new_people_by_week={
            monday: counts_by_week_number[number] for number, monday in enumerate(mondays, start=1)
        },
        median_days_to_contact=median_days,
        uncontacted_count=counts_by_week_number.total() - contacted_count,
        workloads=_list_workloads(session, actor, now),
    )


def _count_people_by_step(session: Session, actor: Actor) -> dict[Pipeline, dict[Step, int]]:
    """Include an archived pipeline or step only while people remain in it."""
    is_active = and_(build_scope_condition(Enrollment, actor), Enrollment.status == "active")
    counts = _count_rows(session, Enrollment.step_id, is_active)
    return {
        pipeline: {step: counts[step.id] for step in steps if counts[step.id] or not step.archived}
        for pipeline, steps in load_steps_by_pipeline(session, actor).items()
        if not pipeline.archived or any(counts[step.id] for step in steps)
    }


def _measure_first_contact(
    session: Session, person_condition: ColumnElement[bool]
) -> tuple[float | None, int]:
    """Return the median days from capture to the first interaction, and how many people had one."""
    delay = func.extract("epoch", func.min(Interaction.occurred_at - Person.created_at))
    delays = (
        select(func.greatest(delay / SECONDS_PER_DAY, 0).label("days"))
        .join_from(Person, Interaction)
        .where(person_condition, Interaction.call_outcome.is_distinct_from("noAnswer"))
        .group_by(Person.id)
        .subquery()
    )
    median = func.percentile_cont(0.5).within_group(delays.c.days)
    median_days, contacted_count = session.execute(select(median, func.count())).one()
    return median_days, contacted_count


def _list_workloads(session: Session, actor: Actor, now: datetime) -> list[Workload]:
    people_counts = _count_rows(session, Person.assignee_id, build_scope_condition(Person, actor))
    is_overdue = and_(build_scope_condition(Task, actor), ~Task.done, Task.due_at < now)
    task_counts = _count_rows(session, Task.assignee_id, is_overdue)
    members = select_visible(Member, actor).where(Member.active).order_by(Member.display_name)
    workloads = [
        Workload(member, people_counts.pop(member.id, 0), task_counts.pop(member.id, 0))
        for member in session.scalars(members)
    ]
    workloads.sort(key=lambda workload: -workload.people_count)
    if people_counts or task_counts:
        workloads.append(Workload(None, people_counts.total(), task_counts.total()))
    return workloads


def _count_rows(
    session: Session, group_key: SQLColumnExpression[KeyT], condition: ColumnElement[bool]
) -> Counter[KeyT]:
    statement = select(group_key, func.count()).where(condition).group_by(group_key)
    return Counter(dict(session.execute(statement).all()))
