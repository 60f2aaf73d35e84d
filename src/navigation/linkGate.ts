// expo-router calls +native-intent outside React, so the gate's state belongs to the module.
let gateOpened: Promise<void> | undefined;

/** Defers incoming deep links until the returned function is called. */
export function closeLinkGate(): () => void {
  let resolveGate: () => void;
  gateOpened = new Promise((resolve) => (resolveGate = resolve));

  return function openLinkGate() {
    gateOpened = undefined;
    resolveGate();
  };
}

/** The launch link needs no deferral, because the router mounts only after the first unlock. */
export function deferSystemPath({ path, initial }: { path: string; initial: boolean }) {
  return gateOpened && !initial ? gateOpened.then(() => path) : path;
}
