import { useEffect } from 'react';
import type { KeyListenerProps } from '../../src/device/DeviceServices';

export function BrowserKeyListener({ onKeyPress }: KeyListenerProps): null {
    useEffect(() => {
        function handleKeyDown(event: KeyboardEvent): void {
            const isTyping = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
            if (isTyping) {
                return;
            }
            // A phone does not scroll on these keys by itself.
            if (/^(Arrow|Page|Space)/.test(event.code)) {
                event.preventDefault();
            }
            onKeyPress(event.code);
        }

        window.addEventListener('keydown', handleKeyDown, { capture: true });
        return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
    }, [onKeyPress]);
    return null;
}
