/** An edit that a limit or the user's role does not allow. Nothing has been saved. */
export class RuleViolationError extends Error {
    /** One sentence for users. */
    readonly explanation: string;

    constructor(message: string, explanation: string) {
        super(message);
        this.name = 'RuleViolationError';
        this.explanation = explanation;
    }
}
