/** Plain text only, so that nothing a user typed can become markup in someone's inbox. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects when the mail was not handed over. */
  send(mail: Mail): Promise<void>;
}
