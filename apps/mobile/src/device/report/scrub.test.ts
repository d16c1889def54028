import { scrub } from './scrub';

test('a report keeps where the error happened and nothing of the user', () => {
  const frame = { filename: 'app:///index.bundle', function: 'save', lineno: 1, colno: 9 };
  const sent = scrub({
    type: undefined,
    message: 'secret',
    user: { id: 'secret' },
    request: { url: 'http://localhost/tool/notes?item=secret' },
    breadcrumbs: [{ message: 'secret' }],
    contexts: { device: { name: 'secret' } },
    extra: { note: 'secret' },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'secret.pdf is gone',
          stacktrace: { frames: [{ ...frame, vars: { name: 'secret' } }] },
        },
      ],
    },
  });
  expect(JSON.stringify(sent)).not.toContain('secret');
  expect(sent.exception?.values).toEqual([{ type: 'TypeError', stacktrace: { frames: [frame] } }]);
});
