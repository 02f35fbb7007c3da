import fs from 'node:fs';
import { z } from 'zod';

/** Runs a command, and turns a failure into one message and exit code 1. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}

export function readJsonFile<Value>(file: string, schema: z.ZodType<Value>): Value {
  const text = new TextDecoder().decode(fs.readFileSync(file));
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : `it is not UTF-8 JSON (${error})`;
    throw new Error(`Cannot read ${file}: ${reason}`);
  }
}

export function printJsonLine(value: unknown): void {
  console.log(JSON.stringify(value));
}
