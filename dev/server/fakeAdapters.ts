import type {
  FeedItem,
  FeedReader,
  Mail,
  Mailer,
  PushMessage,
  PushResult,
  PushSender,
} from '@server/dependencies';

export class FakeMailer implements Mailer {
  readonly sentMail: Mail[] = [];

  sendMail(mail: Mail): Promise<void> {
    this.sentMail.push(mail);
    return Promise.resolve();
  }

  simulateMail(): Promise<void> {
    return Promise.resolve();
  }

  /** Returns the code in the latest mail to `email`. `label` selects one of a shared address. */
  getLatestCode(email: string, label?: string): string {
    const text = this.sentMail.findLast(mail => mail.to === email)?.text;
    const line = text?.split('\n').find(candidate => !label || candidate.startsWith(`${label}: `));
    const code = line?.match(/\d{6}$/)?.[0];
    if (!code) throw new Error(`No code was mailed to ${email}`);
    return code;
  }
}

export class FakePushSender implements PushSender {
  readonly sentMessages: PushMessage[] = [];
  /** The result of `sendPush` for each token whose delivery fails. */
  readonly failuresByToken = new Map<string, PushResult>();

  sendPush(message: PushMessage): Promise<PushResult> {
    const failure = this.failuresByToken.get(message.token);
    if (!failure) this.sentMessages.push(message);
    return Promise.resolve(failure ?? 'delivered');
  }
}

export class FakeFeedReader implements FeedReader {
  /** The value that `readFeed` resolves with, or the error that it rejects with. */
  result: FeedItem[] | Promise<FeedItem[]> | Error = [];
  readCount = 0;

  readFeed(): Promise<FeedItem[]> {
    this.readCount += 1;
    return this.result instanceof Error
      ? Promise.reject(this.result)
      : Promise.resolve(this.result);
  }
}
