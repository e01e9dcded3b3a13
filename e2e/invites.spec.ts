import { chooseSheetAction, openWorkspace, submitInvites } from './support/ensemble';
import { pullRecords, pushInvites, pushWorkspace } from './support/ensembleRecords';
import { expect, test, type OpenDevice } from './support/fixtures';
import { openTab } from './support/navigation';
import { createEmail, createUser, getInbox } from './support/users';
import { getButton } from './support/viewer';

async function openOwnWorkspace(openDevice: OpenDevice, invitedEmails: string[] = []) {
    const director = await createUser({ displayName: 'Director' });
    const workspaceId = await pushWorkspace(director, { invites: invitedEmails.map((email) => ({ email })) });
    const page = await openDevice(director);
    await openWorkspace(page);
    return { director, workspaceId, page };
}

function createEmails(count: number) {
    return Array.from({ length: count }, () => createEmail('Bass'));
}

test('an invite sent while SMTP is down is mailed later', async ({ openDevice }) => {
    const inbox = getInbox();
    const email = createEmail('Tenor');
    await inbox.setOutage(email, true);
    const { page } = await openOwnWorkspace(openDevice);

    await submitInvites(page, `Tenor <${email}>`);
    await expect(page.getByText('Invited today')).toBeVisible();
    await expect.poll(async () => (await inbox.getMailbox(email)).refusalCount).toBeGreaterThan(0);
    await inbox.setOutage(email, false);
    expect((await inbox.waitForMail(email, /Chamber choir/)).text).toContain('Director');
});

test('an invite can be sent again', async ({ openDevice }) => {
    const email = createEmail('Tenor');
    const { page } = await openOwnWorkspace(openDevice, [email]);
    const countMails = async () => (await getInbox().getMailbox(email)).messages.length;
    await expect.poll(countMails).toBe(1);

    await page.getByRole('button', { name: email }).click();
    await chooseSheetAction(page, 'Resend invite');
    await expect.poll(countMails).toBe(2);
});

test('an invitee joins once the address is verified', async ({ openDevice }) => {
    const email = createEmail('Tenor');
    await pushWorkspace(await createUser(), { invites: [{ email }] });

    const page = await openDevice(await createUser({ displayName: 'Tenor', email }));
    await expect(page.getByText('Been invited? Verify your email address to join.')).toBeVisible();
    await getButton(page, 'Verify').click();
    await page.getByRole('textbox', { name: /code/i }).fill(await getInbox().waitForCode(email));
    await page.getByRole('button', { name: /^Verify/ }).click();
    await openTab(page, 'Workspaces');
    await expect(page.getByRole('button', { name: 'Chamber choir, 2 members' })).toBeVisible();
});

test('40 addresses pasted offline are invited on reconnecting', async ({ openDevice }) => {
    const { director, page } = await openOwnWorkspace(openDevice);
    await page.context().setOffline(true);

    await submitInvites(
        page,
        createEmails(40)
            .map((email, index) => `"Bass, ${index}" <${email}>`)
            .join('; '),
    );
    await expect(page.getByText('1 member · 40 invited')).toBeVisible();
    await page.context().setOffline(false);
    await expect.poll(async () => (await pullRecords(director, 'membership')).length).toBe(41);
});

test('a malformed address is named', async ({ openDevice }) => {
    const { page } = await openOwnWorkspace(openDevice);

    await submitInvites(page, 'bass@example');
    await expect(page.getByText('“bass@example” isn’t an email address.')).toBeVisible();
});

test('the app and the server stop a workspace at 200 people', async ({ openDevice }) => {
    const { director, workspaceId, page } = await openOwnWorkspace(openDevice, createEmails(197));
    await expect(page.getByText('1 member · 197 invited')).toBeVisible();

    await submitInvites(page, createEmails(3).join(' '));
    await expect(page.getByText('A workspace holds up to 200 people. There is room for 2 more')).toBeVisible();
    const invites = createEmails(3).map((email) => ({ email }));
    await expect(pushInvites(director, workspaceId, invites)).rejects.toThrow('member_limit');
});
