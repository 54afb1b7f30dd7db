import { parseTricks } from './tricks';

test.each([
  ['  Tre   Flip ', ['tre flip']],
  ['ollie, Kickflip,, ollie', ['ollie', 'kickflip']],
  ['#manual #50-50', ['manual', '50-50']],
  ['オーリー、キックフリップ', ['オーリー', 'キックフリップ']],
  [' , ', []],
])('parseTricks reads %j', (text, expected) => {
  expect(parseTricks(text)).toEqual(expected);
});
