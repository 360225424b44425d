export type ContactChannel = 'call' | 'sms' | 'whatsApp';

/** Returns the URL that opens the app of `channel` on `e164Number`. */
export function buildContactUrl(channel: ContactChannel, e164Number: string): string {
  switch (channel) {
    case 'call':
      return `tel:${e164Number}`;
    case 'sms':
      return `sms:${e164Number}`;
    case 'whatsApp':
      return `https://wa.me/${e164Number.replace('+', '')}`;
  }
}

/** Encodes `email`, so that its text cannot add a recipient or a body to the message. */
export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
