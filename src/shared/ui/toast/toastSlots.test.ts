import { addToast, removeToasts } from './toastSlots';

const [first, second, third] = [1, 2, 3].map(id => ({
  id,
  message: 'Logged',
  onUndo: () => {},
}));

test('a toast keeps its slot when the one beneath it leaves', () => {
  expect(removeToasts([first, second], toast => toast === first)).toEqual([
    null,
    second,
  ]);
});

test('no slot remains after the last toast leaves', () => {
  expect(removeToasts([null, second], toast => toast === second)).toEqual([]);
});

test('a new toast takes the lowest empty slot', () => {
  expect(addToast([null, second], third)).toEqual([third, second]);
});

test('a new toast replaces one without Undo', () => {
  expect(addToast([first, { id: 2, message: 'Saved' }], third)).toEqual([
    first,
    third,
  ]);
});
