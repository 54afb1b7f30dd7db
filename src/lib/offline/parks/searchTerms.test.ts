import serverAliases from '../../../../server/src/rollcall/search/aliases.json';
import aliases from './aliases.json';

test("the app's aliases equal the server's", () => {
  expect(aliases).toEqual(serverAliases);
});
