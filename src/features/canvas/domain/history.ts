/** A continuous edit is any number of `move` phases, then `end` or `cancel`. A discrete edit is one `end`. */
export type EditPhase = "move" | "end" | "cancel";

/** `State` must be serializable as JSON. */
export interface History<State> {
  past: readonly State[];
  /** Includes the continuous edit in progress. */
  present: State;
  /** Excludes the continuous edit in progress. */
  committed: State;
  future: readonly State[];
}

export function createHistory<State>(state: State): History<State> {
  return { past: [], present: state, committed: state, future: [] };
}

/** Records one undo step per edit, and none for an edit that changes nothing. `cancel` ignores `state`. */
export function recordEdit<State>(
  history: History<State>,
  state: State,
  phase: EditPhase = "end",
): History<State> {
  if (phase === "move") return { ...history, present: state };
  if (phase === "cancel" || JSON.stringify(state) === JSON.stringify(history.committed)) {
    return { ...history, present: history.committed };
  }
  return { past: [...history.past, history.committed], present: state, committed: state, future: [] };
}

/** Changes the state without an undo step, as a selection does. */
export function replacePresent<State>(history: History<State>, state: State): History<State> {
  const isEditing = history.present !== history.committed;
  return { ...history, present: state, committed: isEditing ? history.committed : state };
}

export function undoEdit<State>(history: History<State>): History<State> {
  const { past, committed, future } = history;
  const state = past[past.length - 1];
  if (state === undefined) return history;
  return { past: past.slice(0, -1), present: state, committed: state, future: [committed, ...future] };
}

export function redoEdit<State>(history: History<State>): History<State> {
  const [state, ...future] = history.future;
  if (state === undefined) return history;
  return { past: [...history.past, history.committed], present: state, committed: state, future };
}

export function canUndo(history: History<unknown>): boolean {
  return history.past.length > 0;
}

export function canRedo(history: History<unknown>): boolean {
  return history.future.length > 0;
}

/** Returns a state whose identity is constant during a continuous edit. */
export function getCommittedState<State>(history: History<State>): State {
  return history.committed;
}
