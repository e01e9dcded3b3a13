/**
 * Makes the printed measure numbers unique. Where numbering restarts, as in a second movement, the second measure 12
 * becomes "12 (2)".
 */
export function listUniqueLabels(measures: readonly { readonly label: string }[]): string[] {
    const occurrenceCounts = new Map<string, number>();
    return measures.map(({ label }) => {
        const occurrence = (occurrenceCounts.get(label) ?? 0) + 1;
        occurrenceCounts.set(label, occurrence);
        return occurrence === 1 ? label : `${label} (${occurrence})`;
    });
}

function normalizeLabel(text: string): string {
    return text.replace(/\s/g, '').toLowerCase();
}

/** Returns the 1-based position of the measure that the user typed, or null when there is none. */
export function findLabelPosition(labels: readonly string[], text: string): number | null {
    const typedLabel = normalizeLabel(text);
    const index = labels.findIndex((label) => normalizeLabel(label) === typedLabel);
    return index < 0 ? null : index + 1;
}
