import http from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback, LOOPBACK_HOST } from './listen';

const SMTP_SERVICE_UNAVAILABLE = 421;

export interface ReceivedMail {
    readonly recipient: string;
    readonly subject: string;
    readonly text: string;
    readonly html: string;
}

export interface Mailbox {
    readonly messages: ReceivedMail[];
    isUnavailable: boolean;
    refusalCount: number;
}

export interface MailServer {
    readonly smtpUrl: string;
    /** `GET /<address>` returns the Mailbox. `PUT` and `DELETE /<address>/outage` start and end its outage. */
    readonly inboxUrl: string;
    stop(): void;
}

/** A mock SMTP server that keeps mail in memory. An outage covers one address, so parallel tests can share it. */
export async function startMailServer(onMail?: (mail: ReceivedMail) => void): Promise<MailServer> {
    const mailboxes = new Map<string, Mailbox>();

    function getMailbox(address: string): Mailbox {
        const key = address.toLowerCase();
        const mailbox = mailboxes.get(key) ?? { messages: [], isUnavailable: false, refusalCount: 0 };
        mailboxes.set(key, mailbox);
        return mailbox;
    }

    const smtpServer = new SMTPServer({
        disabledCommands: ['STARTTLS', 'AUTH'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onRcptTo({ address }, _session, callback) {
            const mailbox = getMailbox(address);
            if (!mailbox.isUnavailable) {
                return callback();
            }
            mailbox.refusalCount += 1;
            callback(Object.assign(new Error('Service not available'), { responseCode: SMTP_SERVICE_UNAVAILABLE }));
        },
        onData(stream, session, callback) {
            simpleParser(stream).then(({ subject = '', text = '', html }) => {
                for (const { address } of session.envelope.rcptTo) {
                    const mail = { recipient: address, subject, text, html: html || '' };
                    getMailbox(address).messages.push(mail);
                    onMail?.(mail);
                }
                callback();
            }, callback);
        },
    });
    smtpServer.on('error', (error) => console.warn(`Mock SMTP connection failed: ${error.message}`));

    const inboxServer = http.createServer((request, response) => {
        const [, address, resource] = (request.url ?? '/').split('/');
        const mailbox = getMailbox(decodeURIComponent(address));
        if (resource === 'outage') {
            mailbox.isUnavailable = request.method === 'PUT';
        }
        response.setHeader('Content-Type', 'application/json').end(JSON.stringify(mailbox));
    });

    return {
        smtpUrl: `smtp://${LOOPBACK_HOST}:${await listenOnLoopback(smtpServer.server)}`,
        inboxUrl: `http://${LOOPBACK_HOST}:${await listenOnLoopback(inboxServer)}`,
        stop() {
            smtpServer.close();
            inboxServer.closeAllConnections();
            inboxServer.close();
        },
    };
}
