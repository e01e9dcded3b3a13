import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';
import { findTimeX } from '../../src/notation/engraving/timeColumns';
import { createScoreLayout, DEFAULT_STAFF_SPACE_PX } from '../../src/notation/layout/scoreLayout';
import type { Score } from '../../src/notation/model';

export interface Point {
    x: number;
    y: number;
}

export type ToolName = 'Text' | 'Symbol' | 'Fingering' | 'Highlight' | 'Pen' | 'Erase';

const TOP_BAR_HEIGHT_PX = 56;
const TOUCH_STEP_COUNT = 8;
const HALF_STAFF_SPACE_PX = 3.6;

export function getButton(page: Page, name: string) {
    return page.getByRole('button', { name, exact: true });
}

/** The mounted systems. Each is named "Measures 3 to 5" and its number of marks. */
export function getSystems(page: Page) {
    return page.getByRole('img', { name: /^Measures? \S+/ });
}

/** What marks draw. Fingerings are `text`, and symbols are `glyph`. */
export function getMarks(page: Page, kind: 'text' | 'glyph' | 'highlight' | 'stroke') {
    return page.getByTestId(`annotation-${kind}`);
}

export async function waitForScore(page: Page) {
    await expect(getSystems(page).first()).toBeVisible();
    await waitUntilStable(getSystems(page).first());
}

/** Resolves with the element's box once two consecutive reads, a frame apart, agree. */
export async function waitUntilStable(locator: Locator) {
    let box = await locator.boundingBox();
    await expect(async () => {
        const previousBox = box;
        await locator
            .page()
            .evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
        box = await locator.boundingBox();
        expect(box).not.toBeNull();
        expect(box).toEqual(previousBox);
    }).toPass();
    return box!;
}

/** The name of the first system whose middle is below the top bar. */
export async function getTopSystemName(page: Page) {
    return getSystems(page).evaluateAll((systems, topPx) => {
        const isShown = (system: Element) => {
            const { top, height } = system.getBoundingClientRect();
            return top + height / 2 > topPx;
        };
        return systems.find(isShown)?.ariaLabel?.split(',')[0];
    }, TOP_BAR_HEIGHT_PX);
}

export async function getScrollOffset(page: Page) {
    return page.getByTestId('score-view').evaluate((view) => view.scrollTop);
}

async function resizeViewport(page: Page, width: number, height: number) {
    await page.setViewportSize({ width, height });
    await expect.poll(async () => Math.round((await getSystems(page).first().boundingBox())?.width ?? 0)).toBe(width);
    await waitForScore(page);
}

export async function rotateDevice(page: Page) {
    const { width, height } = page.viewportSize()!;
    await resizeViewport(page, height, width);
}

export async function goToMeasure(page: Page, name: string) {
    await page.getByRole('button', { name: /Go to a measure$/ }).click();
    await page.getByRole('textbox', { name: /^Measure/ }).fill(name);
    await getButton(page, 'Go').click();
    await waitForSheetToClose(page);
}

export async function waitForSheetToClose(page: Page) {
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
    await waitForScore(page);
}

export async function closeSheet(page: Page) {
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await waitForSheetToClose(page);
}

export async function showOnlyPart(page: Page, partName: string) {
    await page.getByRole('button', { name: /^Parts:/ }).click();
    await getButton(page, `Only ${partName}`).click();
    await waitForSheetToClose(page);
}

interface DisplayOptions {
    partIds?: string[];
    staffSpacePx?: number;
}

/**
 * Where a mounted measure's top staff is on the page. The line breaks and columns come from laying out `score` here,
 * and the vertical position from the staff lines that the page drew, so no mark takes part in the answer.
 */
export async function locateMeasure(page: Page, score: Score, measure: number, options: DisplayOptions = {}) {
    const widthPx = page.viewportSize()!.width;
    const layout = createScoreLayout(score, { widthPx, staffSpacePx: DEFAULT_STAFF_SPACE_PX, ...options });
    const { bounds, staffSpacePx, firstMeasure } = layout.engraveSystem(layout.findSystem(measure));
    const name = new RegExp(`^Measures? ${score.header.measures[firstMeasure - 1].label}( |,|$)`);
    const staffLines = await waitUntilStable(page.getByRole('img', { name }).getByTestId('staff-lines').first());
    const [staff] = bounds.staves;
    const measureBounds = bounds.measures.find((candidate) => candidate.lastMeasure >= measure)!;
    const notes = bounds.notes
        .filter((note) => note.kind === 'notehead' && note.measure === measure)
        .filter((note) => note.part === staff.part && note.staffIndex === staff.staffIndex)
        .sort((first, second) => first.timeFraction - second.timeFraction || second.y - first.y)
        .map((note) => ({
            x: (note.x + note.width / 2) * staffSpacePx,
            y: staffLines.y + (note.y + note.height / 2 - staff.top) * staffSpacePx,
        }));
    return {
        left: measureBounds.left * staffSpacePx,
        right: measureBounds.right * staffSpacePx,
        top: staffLines.y,
        staffSpacePx,
        /** Notehead centres in playing order, each chord from the bottom up. */
        notes,
        getBeatX: (timeFraction: number) => findTimeX(measureBounds, timeFraction) * staffSpacePx,
    };
}

export async function tapPoint(page: Page, { x, y }: Point) {
    await page.mouse.click(x, y);
}

export async function dragThrough(page: Page, points: Point[], stepCount = 1) {
    await page.mouse.move(points[0].x, points[0].y);
    await page.mouse.down();
    for (const { x, y } of points.slice(1)) {
        await page.mouse.move(x, y, { steps: stepCount });
    }
    await page.mouse.up();
}

export function createCircle(center: Point, radius: number, pointCount = 16): Point[] {
    return Array.from({ length: pointCount + 1 }, (_, index) => ({
        x: center.x + radius * Math.cos((2 * Math.PI * index) / pointCount),
        y: center.y + radius * Math.sin((2 * Math.PI * index) / pointCount),
    }));
}

/** Moves one or two fingers in straight lines, and holds them still before lifting so that there is no fling. */
export async function moveFingers(page: Page, fingers: { from: Point; to: Point }[]) {
    const session = await page.context().newCDPSession(page);
    const getTouchPoints = (progress: number) =>
        fingers.map(({ from, to }, id) => ({
            id,
            x: from.x + (to.x - from.x) * progress,
            y: from.y + (to.y - from.y) * progress,
        }));
    let timestamp = Date.now() / 1000;
    const dispatchTouch = (
        type: 'touchStart' | 'touchMove' | 'touchEnd',
        touchPoints: Point[],
        delaySeconds: number,
    ) => {
        timestamp += delaySeconds;
        return session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    };
    await dispatchTouch('touchStart', getTouchPoints(0), 0);
    for (let step = 1; step <= TOUCH_STEP_COUNT; step++) {
        await dispatchTouch('touchMove', getTouchPoints(step / TOUCH_STEP_COUNT), 0.016);
    }
    await dispatchTouch('touchEnd', [], 0.2);
    await session.detach();
}

/** Scrolls with one finger. A positive `distancePx` moves on through the score. */
export async function swipeScore(page: Page, distancePx: number) {
    const { width, height } = page.viewportSize()!;
    const from = { x: width / 2, y: height * 0.4 + distancePx / 2 };
    await moveFingers(page, [{ from, to: { x: from.x, y: from.y - distancePx } }]);
}

/** Enters annotation mode if the viewer is not in it yet. */
export async function selectTool(page: Page, tool: ToolName) {
    await expect(getButton(page, 'Annotate').or(getButton(page, 'Done'))).toBeVisible();
    if (await getButton(page, 'Annotate').isVisible()) {
        await getButton(page, 'Annotate').click();
    }
    await page.getByRole('radio', { name: tool, exact: true }).click();
}

/** In annotation mode. With one workspace, Shared picks it without asking. */
export async function selectAudience(page: Page, audience: 'Private' | 'Shared') {
    await page.getByRole('radio', { name: audience, exact: true }).click();
}

export async function finishAnnotating(page: Page) {
    await getButton(page, 'Done').click();
}

/** Leaves the viewer in annotation mode. */
export async function addText(page: Page, point: Point, text: string) {
    await selectTool(page, 'Text');
    await tapPoint(page, point);
    await page.getByRole('textbox', { name: 'Mark text' }).fill(text);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('textbox', { name: 'Mark text' })).toBeHidden();
}

/** Leaves the viewer in annotation mode. */
export async function addFingering(page: Page, note: Point, finger: string) {
    await selectTool(page, 'Fingering');
    await tapPoint(page, note);
    await getButton(page, `Finger ${finger}`).click();
}

export async function getCenter(locator: Locator): Promise<Point> {
    const { x, y, width, height } = await waitUntilStable(locator);
    return { x: x + width / 2, y: y + height / 2 };
}

/** Asserts that two page coordinates agree within half a staff space. */
export function expectNear(actual: number, expected: number) {
    expect(Math.abs(actual - expected)).toBeLessThanOrEqual(HALF_STAFF_SPACE_PX);
}

/** While reading, this opens a menu with the mark's author, and either "Edit mark" or "Read-only". */
export async function tapMark(mark: Locator) {
    await tapPoint(mark.page(), await getCenter(mark));
}
