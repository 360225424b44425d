from alongside.mail import Mail


class PrintingMailer:
    async def send_mail(self, mail: Mail) -> None:
        print(f"\nTo: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}\n", flush=True)


class RecordingMailer:
    def __init__(self) -> None:
        self.sent_mail: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mail.append(mail)
