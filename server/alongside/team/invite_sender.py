from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from alongside.auth.caller import Actor
from alongside.auth.dependencies import DetachedCallerDependency
from alongside.dependencies import DatabaseDependency, MailerDependency
from alongside.i18n import LanguageDependency
from alongside.mail import build_code_mail
from alongside.team.invites import INVITE_LIFETIME, IssuedInvite, mark_invite_sent
from alongside.team.schemas import OpenInvite


@dataclass(frozen=True)
class InviteSender:
    """E-mails an invite between two transactions, so that SMTP holds no lock or connection."""

    caller: DetachedCallerDependency
    database: DatabaseDependency
    mailer: MailerDependency
    language: LanguageDependency

    async def send_invite(
        self, issue_invite: Callable[[Session, Actor], IssuedInvite]
    ) -> OpenInvite:
        """Commit `issue_invite`, then send its code. If sending fails, the invite remains."""
        async with self.database.open_session() as session:
            issued = await run_in_threadpool(issue_invite, session, self.caller)

        mail = build_code_mail(
            "invite",
            self.language,
            issued.invite.email,
            issued.invite_code,
            INVITE_LIFETIME,
            church=issued.church_name,
            inviter=issued.inviter_name,
        )
        await self.mailer.send_mail(mail)

        async with self.database.open_session() as session:
            await run_in_threadpool(mark_invite_sent, session, issued.invite)
        return OpenInvite.model_validate(issued.invite, from_attributes=True)


InviteSenderDependency = Annotated[InviteSender, Depends()]
