import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { buildMusicXml } from '../../dev/demo/scores/builder/buildMusicXml';
import type { ScoreSource } from '../../dev/demo/scores/builder/scoreSource';
import { parseSource } from '../../test/fixtures/scores';
import { pullRecords } from './ensembleRecords';
import { createFile, importScore, openScore, type TestFile } from './library';
import { type TestUser } from './users';
import { getButton, locateMeasure, waitForScore, waitUntilStable } from './viewer';

declare global {
    interface Window {
        shownPositions: string[];
    }
}

export const FAST_POLLING = { intervals: [100] };

/** An mp3 of a 440 Hz tone. */
export function createToneFile(durationSeconds: number): TestFile {
    const directory = mkdtempSync(path.join(tmpdir(), 'rastrum-tone-'));
    const filePath = path.join(directory, 'tone.mp3');
    const source = `sine=frequency=440:duration=${durationSeconds}`;
    execFileSync('ffmpeg', ['-nostdin', '-v', 'error', '-f', 'lavfi', '-i', source, filePath]);
    const bytes = readFileSync(filePath);
    rmSync(directory, { recursive: true });
    return createFile('tone.mp3', bytes);
}

/** A melody in 2/4 with one repeated measure, so that a measure lasts 120 / `bpm` seconds. */
export function createStudy(measureCount: number, bpm: number, measure = 'A4:16 B4 C5 D5 E5 D5 C5 B4'): ScoreSource {
    const voice = Array(measureCount).fill(measure).join(' | ');
    return {
        title: 'Study',
        time: '2/4',
        tempo: { text: 'Steady', bpm },
        parts: [{ name: 'Flute', staves: [{ voices: [voice] }] }],
    };
}

export async function importAndOpen(page: Page, source: ScoreSource, audioFile?: TestFile) {
    await importScore(page, createFile('score.musicxml', buildMusicXml(source)), { audioFile });
    await openScore(page, source.title ?? '');
    await waitForScore(page);
}

export async function pressRepeatedly(page: Page, name: string, count: number) {
    await getButton(page, name).click({ clickCount: count });
}

export async function openSheet(page: Page, buttonName: string) {
    await getButton(page, buttonName).click();
    await expect(page.getByRole('dialog').getByRole('heading')).toBeInViewport();
    await waitUntilStable(page.getByRole('dialog'));
}

export function getPosition(page: Page) {
    return page.getByTestId('practice-position');
}

export async function locateMeasureCenter(page: Page, source: ScoreSource, measure: number) {
    const { left, right, top, staffSpacePx } = await locateMeasure(page, parseSource(source), measure);
    return { x: (left + right) / 2, y: top + 2 * staffSpacePx, right };
}

export async function getCurrentMeasure(page: Page) {
    return Number((await getPosition(page).innerText()).split(' ')[1]);
}

/** Collects each measure number that the panel shows from now on. */
async function recordMeasures(page: Page) {
    await getPosition(page).evaluate((label) => {
        window.shownPositions = [label.textContent];
        const observer = new MutationObserver(() => window.shownPositions.push(label.textContent));
        observer.observe(label, { characterData: true, childList: true, subtree: true });
    });
    return async () => (await page.evaluate(() => window.shownPositions)).map((text) => Number(text.split(' ')[1]));
}

function countLoopTurns(measures: number[]) {
    return measures.filter((measure, index) => measure < measures[index - 1]).length;
}

/** Resolves with the measures that the panel shows until the loop has turned twice. */
export async function recordTwoLoopTurns(page: Page) {
    const listMeasures = await recordMeasures(page);
    await expect.poll(async () => countLoopTurns(await listMeasures()), FAST_POLLING).toBeGreaterThanOrEqual(2);
    return listMeasures();
}

/** The server's copy of the user's only record of `entity`. */
export async function pullRecord(user: TestUser, entity: 'score' | 'practiceState') {
    return (await pullRecords(user, entity)).at(0);
}
