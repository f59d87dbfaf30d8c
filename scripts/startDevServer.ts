import { runExpo } from './support/runExpo';

runExpo(['start', 'dev', ...process.argv.slice(2)], { isInteractive: process.stdout.isTTY });
