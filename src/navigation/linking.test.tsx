import { linking } from './linking';

function parseLink(path) {
  return linking.getStateFromPath(path, linking.config).routes;
}

test("an exam's link opens its editor above the tabs", () => {
  expect(parseLink('exams/42')).toMatchObject([
    { name: 'Tabs' },
    { name: 'ExamEditor', params: { id: '42' } }
  ]);
});

test("a link's query string does not become screen params", () => {
  expect(parseLink('exams/42?entity=unknown').at(-1).params).toEqual({ id: '42' });
});
