import { expect, it } from 'vitest';

import { formatShareMessage, parseShareCode } from './share-code';

it.each([
  '7K3M10XD',
  ' 7k3m-10xd\n',
  '7K3M 10XD',
  '7K3M–10XD',
  '7K3MIOXD',
  '7k3mloxd',
  'https://hangboard.example/s/7K3M10XD',
  'Look: https://hangboard.example/s/7k3m-10xd/?ref=chat.',
  'hangboard://s/7K3M10XD',
  'import it with the code 7K3M-10XD',
])('reads the code in %j', (text) => {
  expect(parseShareCode(text)).toBe('7K3M10XD');
});

it.each(['', '7K3M10X', '7K3M10XDA', '7K3M10XU', 'https://hangboard.example/s/7K3M10XDA'])(
  'finds no code in %j',
  (text) => {
    expect(parseShareCode(text)).toBeUndefined();
  },
);

it('finds the code in a share message whose plan name looks like a link', () => {
  const message = formatShareMessage({
    planName: 'Max/s/AAAAAAAA code BBBBBBBB',
    code: '7K3M10XD',
    url: 'https://hangboard.example/s/7K3M10XD',
  });

  expect(parseShareCode(message)).toBe('7K3M10XD');
});
