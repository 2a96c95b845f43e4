"""The email that a member gets when no push can reach them."""

from relaywatch.mail import send_mail
from relaywatch.notifications.models import Delivery

# Mail servers allow few connections from one client.
MAX_CONCURRENT_EMAILS = 10

BODY_TEMPLATE = """\
{title}
{message}
{event_at:%Y-%m-%d %H:%M:%S %Z}

Open Relaywatch to see the current state.

You get this alarm by email because no push notification could reach your phone.
To check push notifications, open Settings in the app and tap "Send test alarm".
"""


def send_alarm_email(delivery: Delivery, address: str) -> None:
    body = BODY_TEMPLATE.format(title=delivery.title, message=delivery.message, event_at=delivery.event_at)
    send_mail(address, f"{delivery.title}: {delivery.message}", body)
