import { parseArgs } from 'node:util';

function toCount(name, text) {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`--${name} takes a whole number of 1 or more, not "${text}"`);
  }
  return Number(text);
}

/**
 * Reads `--name value` options. Each takes its kind from its default: a flag, text, or a count.
 * A faulty command line ends the process, with the cause and the options there are.
 */
export function readOptions(defaults) {
  const entries = Object.entries(defaults);
  const options = Object.fromEntries(
    entries.map(([name, value]) => [name, { type: value === false ? 'boolean' : 'string' }]),
  );
  try {
    const given = Object.entries(parseArgs({ options }).values).map(([name, value]) => [
      name,
      typeof defaults[name] === 'number' ? toCount(name, value) : value,
    ]);
    return { ...defaults, ...Object.fromEntries(given) };
  } catch (error) {
    const usage = entries.map(
      ([name, value]) => `[--${name}${value === false ? '' : ` ${value ?? name.toUpperCase()}`}]`,
    );
    console.error(`${error.message}\nOptions: ${usage.join(' ')}`);
    process.exit(2);
  }
}

/** On standard error, so that results can be piped. */
export const showProgress = (step) =>
  console.error(`${process.uptime().toFixed(0).padStart(4)} s  ${step}…`);
