/**
 * Makes `uuid` count instead of drawing random ids, so that a seed reproduces a
 * run, and mutes the warnings about injected faults. Returns the reverse.
 */
export function isolateGlobals(): () => void {
  const { randomUUID } = crypto;
  const { warn } = console;
  let uuidCount = 0;
  crypto.randomUUID = () => {
    uuidCount += 1;
    return `11111111-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
  };
  console.warn = () => {};
  return () => {
    crypto.randomUUID = randomUUID;
    console.warn = warn;
  };
}
