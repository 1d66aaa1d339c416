export interface MailboxMessage {
  to: string[];
  subject: string;
  text: string;
  html: string;
  attachments: string[];
}

/** Lists the development mailbox's messages to `email`, newest first. */
export async function listMail(mailboxUrl: string, email: string): Promise<MailboxMessage[]> {
  const response = await fetch(`${mailboxUrl}/messages?to=${encodeURIComponent(email)}`);
  return response.json();
}

/** Reads the token and the code from the newest sign-in email to `email`. */
export async function readSignInMail(mailboxUrl: string, email: string) {
  const messages = await listMail(mailboxUrl, email);
  const text = messages.find((message) => message.text.includes('/sign-in?token='))?.text ?? '';
  return { token: /token=(\S+)/.exec(text)?.[1] ?? '', code: /^\d{6}/m.exec(text)?.[0] ?? '' };
}
