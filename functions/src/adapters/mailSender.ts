export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  sendMail(message: MailMessage): Promise<void>;
}
