import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The PostgreSQL server on which the tests create their temporary database. */
export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://pegwise:pegwise@localhost:5432/pegwise';

/** Returns the path of the Chromium executable. */
export function findChromium() {
    const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
    const executablePath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error(`Chromium was not found as ${commands.join(', ')}. Install it, or set CHROMIUM_PATH.`);
    }
    return executablePath;
}
