import type { Mailbox, ReceivedMail } from './mailServer';
import { waitUntil } from './waitUntil';

const CODE_PATTERN = /\b\d{6}\b/;

/** A client of the mock SMTP server. It uses HTTP, so it works from Playwright's worker processes too. */
export interface Inbox {
    getMailbox(address: string): Promise<Mailbox>;
    /** Resolves with the newest mail whose subject matches. */
    waitForMail(address: string, subjectPattern: RegExp): Promise<ReceivedMail>;
    /** Resolves with the six-digit code in the newest mail whose subject matches. */
    waitForCode(address: string, subjectPattern?: RegExp): Promise<string>;
    setOutage(address: string, isUnavailable: boolean): Promise<void>;
}

export function findCode({ text }: ReceivedMail): string | undefined {
    return CODE_PATTERN.exec(text)?.[0];
}

export function createInbox(inboxUrl: string): Inbox {
    const getMailboxUrl = (address: string): string => `${inboxUrl}/${encodeURIComponent(address)}`;

    async function getMailbox(address: string): Promise<Mailbox> {
        return (await fetch(getMailboxUrl(address))).json();
    }

    function waitForMail(address: string, subjectPattern: RegExp): Promise<ReceivedMail> {
        return waitUntil(`mail to address=${address} with subject=${subjectPattern}`, async () =>
            (await getMailbox(address)).messages.findLast((mail) => subjectPattern.test(mail.subject)),
        );
    }

    return {
        getMailbox,
        waitForMail,
        async waitForCode(address, subjectPattern = /verif|confirm/i) {
            const mail = await waitForMail(address, subjectPattern);
            const code = findCode(mail);
            if (!code) {
                throw new Error(`Mail has no six-digit code: subject=${mail.subject}`);
            }
            return code;
        },
        async setOutage(address, isUnavailable) {
            await fetch(`${getMailboxUrl(address)}/outage`, { method: isUnavailable ? 'PUT' : 'DELETE' });
        },
    };
}
