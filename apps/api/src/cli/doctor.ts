import { runCommand } from './run-command';

const MARKS = { ok: 'ok   ', note: 'note ', fault: 'FAULT' };

export async function doctor(): Promise<void> {
  const findings = await runCommand('checkUp', {});
  for (const { verdict, topic, detail } of findings)
    console.log(`${MARKS[verdict]}  ${topic.padEnd(10)} ${detail}`);
  if (findings.some(({ verdict }) => verdict === 'fault')) process.exitCode = 1;
}
