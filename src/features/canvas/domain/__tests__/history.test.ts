import fc from "fast-check";
import {
  canRedo,
  canUndo,
  createHistory,
  getCommittedState,
  recordEdit,
  redoEdit,
  replacePresent,
  undoEdit,
} from "../history";

const DRAGGED = recordEdit(recordEdit(createHistory(0), 1, "move"), 2, "move");

test("a whole drag is one undo step", () => {
  expect(recordEdit(DRAGGED, 3, "end").past).toEqual([0]);
});

test("the committed state is constant during a drag", () => {
  expect([DRAGGED.present, getCommittedState(DRAGGED)]).toEqual([2, 0]);
});

test("a cancelled drag leaves the history as it was", () => {
  expect(recordEdit(DRAGGED, 2, "cancel")).toEqual(createHistory(0));
});

test("an edit that changes nothing adds no undo step", () => {
  expect(canUndo(recordEdit(createHistory({ x: 1 }), { x: 1 }))).toBe(false);
});

test("replacePresent adds no undo step", () => {
  expect(replacePresent(createHistory(0), 1)).toEqual(createHistory(1));
});

test("an edit after an undo discards the redo steps", () => {
  expect(canRedo(recordEdit(undoEdit(recordEdit(createHistory(0), 1)), 2))).toBe(false);
});

test("undoing and then redoing every edit restores the history", () => {
  const property = fc.property(fc.array(fc.integer()), (states) => {
    const edited = states.reduce((history, state) => recordEdit(history, state), createHistory(0));
    let history = edited;
    while (canUndo(history)) history = undoEdit(history);
    expect(history.present).toBe(0);
    while (canRedo(history)) history = redoEdit(history);
    expect(history).toEqual(edited);
  });
  fc.assert(property, { seed: 1 });
});
