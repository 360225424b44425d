from sqlalchemy import func, update
from sqlalchemy.orm import Session

from alongside.models import Church, DeviceSession
from alongside.sync.writer import notify_church_changed


def reset_sync(session: Session) -> int:
    """Invalidate every cursor and every token, and return the number of churches.

    Sessions are ended and not revoked, so each device keeps its data and its outbox.
    """
    new_epochs = update(Church).values(sync_epoch=func.gen_random_uuid()).returning(Church.id)
    church_ids = session.scalars(new_epochs).all()
    session.execute(
        update(DeviceSession).where(DeviceSession.status == "active").values(status="ended")
    )
    for church_id in church_ids:
        notify_church_changed(session, church_id)
    return len(church_ids)
