import { parseCommandLine, UsageError } from './options';
import { runCommand } from './runCommand';

const USAGE = `Usage: npm run -s score -- COMMAND [OPTION...] FILE...

Commands, each printing one JSON line per file:
  inspect [--notes]         title, counts, lyrics and playback order; with --notes, every pitched note
  layout                    systems and the boxes of their elements, in pixels
  render --output FILE.svg  one file as an SVG picture
  benchmark                 median times of import, opening and reflow

Options:
  --width PX                the screen's width (390)
  --part ID                 show only this MusicXML part; may be repeated
  --transpose N             semitones, from -12 to 12
  --annotations FILE        a JSON array of annotation records`;

async function printResults(): Promise<void> {
    for await (const result of runCommand(parseCommandLine(process.argv.slice(2)))) {
        console.log(JSON.stringify(result));
    }
}

printResults().catch((error: unknown) => {
    console.error(error instanceof UsageError ? `${error.message}\n\n${USAGE}` : error);
    process.exitCode = error instanceof UsageError ? 2 : 1;
});
